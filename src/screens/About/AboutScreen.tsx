// The app's version, the meaning of its name, its privacy statement and its credits.
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '../../components/paywall/LegalLinks';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useGoBack } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { CreditSections } from './CreditSections';
import { PrivacyStatement } from './PrivacyStatement';

export function AboutScreen(): ReactNode {
  const { t } = useTranslator();
  const goBack = useGoBack();
  const version = Constants.expoConfig?.version;

  return (
    <Screen title={t('about.title')} onBack={goBack} testID="screen-About">
      {/* Focusable, because a keyboard can only scroll content that has a focus target. */}
      <View tabIndex={0} style={styles.identity}>
        <Logo />
        <Text variant="title" isCentered style={styles.paragraph}>
          {t('common.appName')}
        </Text>
        {version ? (
          <Text variant="caption" color="textMuted" isCentered>
            {t('about.version', { version })}
          </Text>
        ) : null}
        <Text isCentered style={styles.paragraph}>
          {t('about.meaning')}
        </Text>
      </View>
      <PrivacyStatement />
      <CreditSections />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { padding: SPACING.md },
  paragraph: { marginTop: SPACING.sm },
});
