// Chooses which of the blocked apps a rule covers.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useAppNavigation } from '../../components/navigation';
import { AddAppsButton } from '../../components/setup/AddAppsButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { FieldError } from './FieldError';
import { toggleValue } from './ruleFormSchema';
import { useRuleField } from './useRuleField';

export function AppsField(): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { AppLabel } = useServices();
  const { t } = useTranslator();
  const blockedApps = useAppSelector(selectBlockedApps);
  const { field, fieldState } = useRuleField('appIds');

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
      <AddAppsButton variant="secondary" onLimitReached={() => navigation.navigate('Paywall')} />
      <Text variant="caption" color="textMuted" isCentered>
        {t('rules.fields.appsNote')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  // On iOS the label is a native view, which would otherwise take the row's touches.
  label: { flex: 1, pointerEvents: 'none' },
});
