// Says what the app does, and offers the languages.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LanguageChooser } from '../../components/language/LanguageChooser';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/metrics';
import { StepLayout, type StepProps } from './StepLayout';

export function WelcomeStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslator();

  return (
    <StepLayout flow={flow} title={t('common.appName')}>
      <View style={styles.hero}>
        <Logo size={88} />
        <Text variant="title" isCentered>
          {t('setup.welcome.tagline')}
        </Text>
        <Text color="textMuted" isCentered>
          {t('setup.welcome.body')}
        </Text>
      </View>
      <LanguageChooser />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.sm },
});
