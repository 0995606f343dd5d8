// Chooses which of the blocked apps a rule covers.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { showToast } from '../../components/ToastHost';
import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { pickAndAddApps } from '../../store/appThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { FieldError } from './FieldError';
import { toggleValue } from './ruleFormSchema';
import { useRuleField } from './useRuleField';

export function AppsField(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { AppLabel } = useServices();
  const { t } = useTranslator();
  const blockedApps = useAppSelector(selectBlockedApps);
  const { field, fieldState } = useRuleField('appIds');

  async function addApps(): Promise<void> {
    const result = await dispatch(pickAndAddApps());
    if (result === 'failed') showToast(t('rules.errors.addAppsFailed'));
  }

  return (
    <Card role="group" aria-label={t('rules.fields.apps')}>
      {fieldState.invalid && <FieldError message={t('rules.errors.apps')} />}
      {blockedApps.map((app) => {
        const isSelected = field.value.includes(app.id);
        return (
          <Touchable
            key={app.id}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => field.onChange(toggleValue(field.value, app.id))}
            style={styles.row}
          >
            <View style={styles.label}>
              <AppLabel app={app} textColor={colors.text} />
            </View>
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size={24}
              color={isSelected ? 'accent' : 'textMuted'}
            />
          </Touchable>
        );
      })}
      <Button variant="secondary" icon="add" label={t('rules.fields.addApps')} onPress={addApps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  // On iOS the label is a native view, which would otherwise take the row's touches.
  label: { flex: 1, pointerEvents: 'none' },
});
