// Chooses which of the blocked apps a rule covers.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddAppsButton } from '../../components/blockedApps/AddAppsButton';
import { Card } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { FieldAnchor } from './FieldAnchor';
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
    <FieldAnchor name="appIds">
      <Card role="group" aria-label={t('rules.fields.apps')}>
        {fieldState.invalid && <FieldError message={t('rules.errors.apps')} />}
        {blockedApps.map((app, index) => {
          const isSelected = field.value.includes(app.id);
          // As a sibling of the checkbox, the name that iOS draws stays reachable by VoiceOver.
          return (
            <View key={app.id} style={styles.row}>
              <AppLabel app={app} textColor={colors.text} />
              <Touchable
                role="checkbox"
                aria-checked={isSelected}
                aria-label={app.label || t('setup.apps.unnamed', { number: index + 1 })}
                onPress={() => field.onChange(toggleValue(field.value, app.id))}
                style={[StyleSheet.absoluteFill, styles.checkbox]}
              >
                <Icon
                  name={isSelected ? 'checkbox' : 'square-outline'}
                  size={24}
                  color={isSelected ? 'accent' : 'textMuted'}
                />
              </Touchable>
            </View>
          );
        })}
        <AddAppsButton variant="secondary" onLimitReached={() => navigation.navigate('Paywall')} />
        <Text variant="caption" color="textMuted" isCentered>
          {t('rules.fields.appsNote')}
        </Text>
      </Card>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
    paddingStart: SPACING.xs,
    paddingEnd: MIN_TOUCH_SIZE,
  },
  checkbox: { alignItems: 'flex-end', paddingEnd: SPACING.xs },
});
