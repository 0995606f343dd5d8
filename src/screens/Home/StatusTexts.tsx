// The lock's state in words: what blocks apps now, when a pause ends, or what locks next.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNextLockText } from '../../components/lock/useNextLockText';
import { describePauseEnd } from '../../components/pause/pauseTexts';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectBlocks } from '../../store/lock/blockSelectors';
import { selectPause } from '../../store/lock/pause';
import { selectLockStatus } from './lockStatus';

/** Keeps the main button in view. `ActiveRules` lists every rule. */
const MAX_BLOCK_COUNT = 2;

export function StatusTexts(): ReactNode {
  const translator = useTranslator();
  const status = useAppSelector(selectLockStatus);
  const blocks = useAppSelector(selectBlocks);
  const pause = useAppSelector(selectPause);
  const nextLockText = useNextLockText();

  return (
    <>
      <Text role="heading" variant="heading">
        {translator.t(`home.status.${status}`)}
      </Text>
      {blocks.slice(0, MAX_BLOCK_COUNT).map(({ id, title, detail }) => (
        <View key={id}>
          <Text variant="label" color="accent">
            {title}
          </Text>
          <Text color="textMuted">{detail}</Text>
        </View>
      ))}
      {status === 'paused' && pause && (
        <Text color="textMuted">{describePauseEnd(pause.resumeDate, translator)}</Text>
      )}
      {status === 'unlocked' && nextLockText && <Text color="textMuted">{nextLockText}</Text>}
    </>
  );
}
