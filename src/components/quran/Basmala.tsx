// The basmala above a surah's first ayah. Its words are highlighted as they are recited.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isBasmalaWordHighlighted } from '../../recitation/playerState';
import { usePlayerState } from '../player/PlayerContext';
import { DirectionView } from '../ui/DirectionView';
import { useAyahsQuery } from './quranQueries';
import { QURAN_LINE_HEIGHT_EM, QuranText } from './QuranText';

/** The basmala's text is 1:1. */
const BASMALA_INDEX = 0;

interface Props {
  /** The surah that this basmala opens. */
  surah: number;
  fontSize: number;
  color: string;
  highlightColor: string;
}

interface BasmalaWordProps extends Props {
  word: number;
  text: string;
}

function BasmalaWord({
  surah,
  word,
  text,
  fontSize,
  color,
  highlightColor,
}: BasmalaWordProps): ReactNode {
  const isHighlighted = usePlayerState((state) => isBasmalaWordHighlighted(state, surah, word));

  return (
    <QuranText
      fontSize={fontSize}
      color={isHighlighted ? highlightColor : color}
      testID={isHighlighted ? `lit-basmala-${surah}:${word}` : undefined}
    >
      {text}
    </QuranText>
  );
}

export function Basmala(props: Props): ReactNode {
  const { data: ayahs } = useAyahsQuery(BASMALA_INDEX, BASMALA_INDEX, 'ar');

  return (
    <DirectionView
      isRightToLeft
      accessible
      accessibilityLanguage="ar"
      testID={`basmala-${props.surah}`}
      style={[styles.line, { minHeight: Math.round(props.fontSize * QURAN_LINE_HEIGHT_EM) }]}
    >
      {ayahs?.[0]?.words.map(({ arabic }, index) => (
        <BasmalaWord {...props} key={index} word={index + 1} text={arabic} />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
