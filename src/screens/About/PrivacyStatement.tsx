// What Mawqut stores, and what it sends over the network.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/metrics';

const STATEMENTS = [
  { topic: 'reading', icon: 'phone-portrait-outline' },
  { topic: 'apps', icon: 'eye-off-outline' },
  { topic: 'network', icon: 'cloud-download-outline' },
  { topic: 'advertising', icon: 'shield-checkmark-outline' },
] as const;

export function PrivacyStatement(): ReactNode {
  const { t } = useTranslator();

  return (
    <>
      <SectionTitle>{t('about.privacy.title')}</SectionTitle>
      <Card>
        {STATEMENTS.map(({ topic, icon }) => (
          <View key={topic} style={styles.row}>
            <Icon name={icon} color="accent" />
            <Text style={styles.statement}>{t(`about.privacy.${topic}`)}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  statement: { flex: 1 },
});
