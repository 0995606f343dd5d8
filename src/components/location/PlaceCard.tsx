// The chosen location with today's times, and the suggested settings that give them, if pending.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectPendingSuggestion } from '../../store/location/locationSelectors';
import { TimesPreview } from '../prayers/TimesPreview';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  city: string;
  footer?: ReactNode;
}

export function PlaceCard({ city, footer }: Props): ReactNode {
  const { t } = useTranslator();
  const suggestion = useAppSelector(selectPendingSuggestion);

  return (
    <Card testID="chosen-place">
      <Text variant="title" isCentered aria-live="polite">
        {city}
      </Text>
      {suggestion && (
        <View accessible testID="suggestion">
          <Text variant="caption" color="accent" isCentered>
            {t('setup.method.groups.suggested')}
          </Text>
          <Text variant="label" isCentered>
            {t(`setup.methods.${suggestion.method}`)}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {t(`setup.method.asrSchools.${suggestion.asrSchool}`)}
          </Text>
        </View>
      )}
      <TimesPreview />
      {footer}
    </Card>
  );
}
