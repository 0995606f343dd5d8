// The translator's notes on one ayah, as plain text in a modal card.
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getNotes, type Translation } from '../../quran/ayahText';
import { formatEditionCredit } from '../../quran/credits';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/metrics';
import { ModalCard } from '../ui/ModalCard';
import { Text } from '../ui/Text';
import { ContentFallback } from './ContentFallback';

const EN_SPACE = '\u2002';

interface Props {
  translation: Translation;
  onClose: () => void;
}

export function TranslationNotes({ translation, onClose }: Props): ReactNode {
  const { t, formatNumber } = useTranslator();
  const { getNotesDatabase } = useServices();
  const notesQuery = useQuery({
    queryKey: ['notes', translation.id],
    queryFn: async () => getNotes(await getNotesDatabase(), translation.id),
  });

  return (
    <ModalCard title={t('reader.notes')} onClose={onClose}>
      {/* Focusable, because a keyboard can only scroll content that has a focus target. */}
      <View tabIndex={0} testID="notes" style={styles.notes}>
        {!notesQuery.data && <ContentFallback query={notesQuery} />}
        {notesQuery.data?.map(({ text, noteNumber }, index) => (
          <Text key={index} testID="note" accessibilityLanguage={translation.language}>
            {noteNumber !== null && (
              <Text variant="label" color="accent">
                {formatNumber(noteNumber) + EN_SPACE}
              </Text>
            )}
            {text}
          </Text>
        ))}
        <Text variant="caption" color="textMuted">
          {t('reader.translator', { name: formatEditionCredit(translation) })}
        </Text>
      </View>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.md, paddingHorizontal: SPACING.xs },
});
