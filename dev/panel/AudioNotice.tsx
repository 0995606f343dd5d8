// Says whether the audio is a recording or generated test audio.
import type { ReactNode } from 'react';

import { Text } from '../../src/components/ui/Text';
import { useObservableState } from '../phone/hooks';
import type { HttpAudioSource } from '../standIns/httpAudioSource';

const GENERATED_AUDIO_LABEL = 'generated test audio (a tick for each word, not a recitation)';

interface Props {
  audioSource: HttpAudioSource;
}

export function AudioNotice({ audioSource }: Props): ReactNode {
  const { lastTransfer } = useObservableState(audioSource.state);
  const audioLabel = lastTransfer?.isGenerated ? GENERATED_AUDIO_LABEL : 'a file from MEDIA_DIR';

  return (
    <Text testID="phone-audio-notice" variant="caption" color="accent">
      {lastTransfer
        ? `${lastTransfer.path} is ${audioLabel}.`
        : `Without a file in MEDIA_DIR you hear ${GENERATED_AUDIO_LABEL}.`}
    </Text>
  );
}
