// A prayer's time on the device's clock, labelled when it is an estimate.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useTimeFormatter } from '../time/useTimeFormatter';
import { Text } from '../ui/Text';

interface Props {
  startMs: number;
  isEstimated: boolean;
  /** Small enough for five 12-hour times to share a row. */
  isCompact?: boolean;
}

export function PrayerTime({ startMs, isEstimated, isCompact }: Props): ReactNode {
  const { t } = useTranslator();
  const formatTime = useTimeFormatter();

  return (
    <View>
      <Text variant={isCompact ? 'caption' : 'label'} isCentered>
        {formatTime(startMs)}
      </Text>
      {isEstimated && (
        <Text variant="caption" color="accent" isCentered>
          {t('setup.place.estimated')}
        </Text>
      )}
    </View>
  );
}
