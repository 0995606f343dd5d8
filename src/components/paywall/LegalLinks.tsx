// Links to the publisher's terms and privacy policy. A link whose URL is not set is omitted.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useLinkOpener } from './useLinkOpener';

interface Props {
  label: string;
  url: string | undefined;
}

function LegalLink({ label, url }: Props): ReactNode {
  const openLink = useLinkOpener();

  if (!url) return null;
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
      <Text variant="caption" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactNode {
  const { t } = useTranslator();

  return (
    <View style={styles.links}>
      <LegalLink label={t('paywall.terms')} url={process.env.EXPO_PUBLIC_TERMS_URL} />
      <LegalLink label={t('paywall.privacy')} url={process.env.EXPO_PUBLIC_PRIVACY_URL} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
  link: { maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
