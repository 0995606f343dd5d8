// An ayah's translation and its credit. Where the ayah has notes, a tap opens them.
import { Fragment, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Translation } from '../../quran/ayahText';
import { formatEditionCredit } from '../../quran/credits';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { NoteMark } from './NoteMark';
import { TranslationNotes } from './TranslationNotes';

const MIN_FONT_SIZE = 16;
/** Sizes are relative to the Quran's. Arabic script needs more of both to be as legible. */
const METRICS = {
  leftToRight: { sizeRatio: 0.54, lineHeightEm: 1.6 },
  rightToLeft: { sizeRatio: 0.64, lineHeightEm: 1.9 },
};
/** iOS can drop the last line of a text whose height is a whole number of pixels. */
const LINE_HEIGHT_EPSILON = Platform.select({ ios: 0.002, default: 0 });

interface Props {
  translation: Translation;
  /** The user's Quran font size. */
  textSize: number;
  onOpenNotes?: () => void;
}

/** Both values are before the system's font scale. */
export function getTranslationMetrics(
  textSize: number,
  isRightToLeft: boolean,
): { fontSize: number; lineHeight: number } {
  const { sizeRatio, lineHeightEm } = isRightToLeft ? METRICS.rightToLeft : METRICS.leftToRight;
  const fontSize = Math.max(Math.round(textSize * sizeRatio), MIN_FONT_SIZE);
  return { fontSize, lineHeight: Math.round(fontSize * lineHeightEm) };
}

export function AyahTranslation({ translation, textSize, onOpenNotes }: Props): ReactNode {
  const colors = useColors();
  const { t, isRightToLeft } = useTranslator();
  const [areNotesOpen, setAreNotesOpen] = useState(false);
  const { fontSize, lineHeight } = getTranslationMetrics(textSize, isRightToLeft);

  function openNotes(): void {
    onOpenNotes?.();
    setAreNotesOpen(true);
  }

  const text = (
    <Text
      isCentered
      accessibilityLanguage={translation.language}
      testID="translation"
      style={{ fontSize, lineHeight: lineHeight + LINE_HEIGHT_EPSILON }}
    >
      {translation.parts.map((part, index) => (
        <Fragment key={index}>
          {part.text}
          {translation.hasNotes && part.noteNumber !== null && (
            <NoteMark noteNumber={part.noteNumber} fontSize={fontSize} />
          )}
        </Fragment>
      ))}
    </Text>
  );

  return (
    <View style={styles.container}>
      {translation.isFallback && (
        <Text variant="caption" color="accent" isCentered>
          {t('reader.fallbackTranslation')}
        </Text>
      )}
      {translation.hasNotes ? (
        <Touchable onPress={openNotes} testID="open-notes" style={styles.button}>
          {text}
          <View style={[styles.notesPill, { borderColor: colors.border }]}>
            <Icon name="document-text-outline" size={15} color="accent" />
            <Text variant="caption" color="accent">
              {t('reader.notes')}
            </Text>
          </View>
        </Touchable>
      ) : (
        text
      )}
      <Text variant="caption" color="textMuted" isCentered>
        {t('reader.translator', { name: formatEditionCredit(translation) })}
      </Text>
      {areNotesOpen && (
        <TranslationNotes translation={translation} onClose={() => setAreNotesOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  button: { gap: SPACING.sm },
  notesPill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
