// A surah row's offline control: save, progress and cancel, resume, or delete.
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getReciterName, type Reciter } from '../../quran/reciters';
import { useServices } from '../../services/ServicesContext';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useSelectedReciter } from '../player/ReciterPicker';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { showToast } from '../ui/ToastHost';
import { Touchable } from '../ui/Touchable';
import { type SurahAudio, useSurahAudioQuery } from './audioQueries';
import { useAudioStorage } from './AudioStorageContext';
import { formatAudioSize } from './formatAudioSize';
import { useAudioDeletion } from './useAudioDeletion';

const RING_SIZE = 28;

const STATES = {
  unsaved: { labelKey: 'savedAudio.save', icon: 'cloud-download-outline', color: 'textMuted' },
  saving: { labelKey: 'reader.cancelDownload', icon: 'stop', color: 'accent' },
  partial: { labelKey: 'savedAudio.resume', icon: 'arrow-down', color: 'text' },
  saved: { labelKey: 'savedAudio.saved', icon: 'checkmark-circle', color: 'accent' },
} as const;

interface Props {
  surah: number;
  surahName: string;
}

interface ControlProps extends SurahAudio {
  name: string;
  reciter: Reciter;
}

function getSaveState(isSaving: boolean, savedFraction: number): keyof typeof STATES {
  if (isSaving) return 'saving';
  if (savedFraction === 1) return 'saved';
  return savedFraction > 0 ? 'partial' : 'unsaved';
}

function SaveControl({ recording, savedFraction, name, reciter }: ControlProps): ReactNode {
  const colors = useColors();
  const { t, language } = useTranslator();
  const { saver } = useAudioStorage();
  const removeSurah = useAudioDeletion(() => saver.removeSurah(recording));
  const isSaving = useSyncExternalStore(
    saver.addProgressListener,
    () => saver.getProgress(recording) !== undefined,
  );
  const percent = useSyncExternalStore(saver.addProgressListener, () =>
    Math.floor(100 * Math.max(saver.getProgress(recording) ?? 0, savedFraction)),
  );
  // The open dialog. A toast would be hidden behind the picker, so a failure has a dialog too.
  const [dialogName, setDialogName] = useState<'save' | 'delete' | 'retry' | null>(null);

  const state = getSaveState(isSaving, savedFraction);
  const { labelKey, icon, color } = STATES[state];
  const hasRing = state === 'saving' || state === 'partial';
  const label = t(labelKey, { name });
  const description = t('savedAudio.description', {
    name,
    reciter: getReciterName(reciter, language),
    size: formatAudioSize(recording.byteCount, t),
  });

  async function saveSurah(): Promise<void> {
    setDialogName(null);
    const outcome = await saver.saveSurah(recording);
    if (outcome !== 'cancelled') showToast(t(`savedAudio.${outcome}`, { name }));
    if (outcome === 'failed') setDialogName('retry');
  }

  function handlePress(): void {
    if (state === 'saving') saver.cancelSave(recording);
    else if (state === 'partial') void saveSurah();
    else setDialogName(state === 'saved' ? 'delete' : 'save');
  }

  return (
    <>
      <Touchable
        aria-label={hasRing ? `${label}, ${t('reader.percent', { percent })}` : label}
        ignoresDoubleTap
        onPress={handlePress}
        testID={`surah-audio-${recording.surah}`}
        style={styles.button}
      >
        {hasRing && (
          <CircularProgress
            size={RING_SIZE}
            width={3}
            fill={percent}
            rotation={0}
            tintColor={colors.accent}
            backgroundColor={colors.well}
            style={styles.ring}
          />
        )}
        <Icon name={icon} size={hasRing ? 13 : 24} color={color} />
      </Touchable>
      {dialogName === 'delete' && (
        <ConfirmDialog
          title={t('settings.audio.deleteTitle')}
          message={description}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setDialogName(null);
            removeSurah();
          }}
          onCancel={() => setDialogName(null)}
        />
      )}
      {(dialogName === 'save' || dialogName === 'retry') && (
        <ConfirmDialog
          title={t('savedAudio.saveTitle')}
          message={dialogName === 'save' ? description : t('savedAudio.failed', { name })}
          confirmLabel={t(dialogName === 'save' ? 'common.save' : 'common.retry')}
          onConfirm={saveSurah}
          onCancel={() => setDialogName(null)}
        />
      )}
    </>
  );
}

/** Keeps its space empty while it loads, and when the surah has no audio. */
export function SurahAudioButton({ surah, surahName }: Props): ReactNode {
  const { audioHost } = useServices();
  const reciter = useSelectedReciter();
  const { data: audio } = useSurahAudioQuery(reciter?.id, surah);

  if (!audioHost || !reciter || !audio) return <View style={styles.button} />;
  return <SaveControl {...audio} name={surahName} reciter={reciter} />;
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center' },
  ring: { position: 'absolute' },
});
