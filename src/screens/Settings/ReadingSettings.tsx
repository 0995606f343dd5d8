// How the Quran is shown and recited, under a live preview.
import { type ReactNode, useState } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ReciterPicker, useReciterName } from '../../components/reader/ReciterPicker';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { TEXT_SIZE, updatePreferences } from '../../store/preferences';
import { AyahPreview } from './AyahPreview';
import { SavedAudioRow } from './SavedAudioRow';

export function ReadingSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const reciterName = useReciterName();
  const textSize = useAppSelector((state) => state.preferences.textSize);
  const showTransliteration = useAppSelector((state) => state.preferences.showTransliteration);
  // Whether the modal list of reciters is open.
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card>
      <AyahPreview textSize={textSize} showTransliteration={showTransliteration} />
      <ListRow
        icon="text-outline"
        title={t('settings.textSize')}
        trailing={
          <Stepper
            name={t('settings.textSize')}
            value={textSize}
            min={TEXT_SIZE.min}
            max={TEXT_SIZE.max}
            step={TEXT_SIZE.step}
            onChange={(value) => dispatch(updatePreferences({ textSize: value }))}
          />
        }
      />
      <SwitchRow
        icon="chatbox-ellipses-outline"
        title={t('settings.transliteration')}
        isOn={showTransliteration}
        onChange={(isOn) => dispatch(updatePreferences({ showTransliteration: isOn }))}
      />
      <ListRow
        icon="mic-outline"
        title={t('reader.reciter')}
        description={reciterName}
        onPress={() => setIsPickerOpen(true)}
        testID="open-reciters"
      />
      <SavedAudioRow />
      {isPickerOpen && <ReciterPicker onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
}
