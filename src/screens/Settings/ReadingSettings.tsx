// How the Quran is shown and recited, under a live preview.
import { type ReactNode, useState } from 'react';

import { ReciterPicker, useReciterName } from '../../components/player/ReciterPicker';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Stepper } from '../../components/ui/Stepper';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectShowTransliteration,
  selectShowWordMeanings,
  TEXT_SIZE,
  updatePreferences,
} from '../../store/preferences/preferencesSlice';
import { AyahPreview } from './AyahPreview';
import { SavedAudioRow } from './SavedAudioRow';

export function ReadingSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const reciterName = useReciterName();
  const textSize = useAppSelector((state) => state.preferences.textSize);
  const showTransliteration = useAppSelector(selectShowTransliteration);
  const isUnderWords = useAppSelector((state) => state.preferences.isTransliterationUnderWords);
  const showWordMeanings = useAppSelector(selectShowWordMeanings);
  // Whether the modal list of reciters is open.
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card>
      <AyahPreview />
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
      {showTransliteration && (
        <SwitchRow
          icon="reorder-two-outline"
          title={t('settings.transliterationUnderWords')}
          isOn={isUnderWords}
          onChange={(isOn) => dispatch(updatePreferences({ isTransliterationUnderWords: isOn }))}
        />
      )}
      <SwitchRow
        icon="bulb-outline"
        title={t('settings.wordMeanings')}
        description={t('settings.wordMeaningsNote')}
        isOn={showWordMeanings}
        onChange={(isOn) => dispatch(updatePreferences({ showWordMeanings: isOn }))}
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
