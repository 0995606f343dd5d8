// The size of the downloaded recitations, and the way to delete them.
import { type ReactNode, useState } from 'react';

import { useAudioByteCountQuery } from '../../components/audio/audioQueries';
import { useAudioStorage } from '../../components/audio/AudioStorageContext';
import { formatAudioSize } from '../../components/audio/formatAudioSize';
import { useAudioDeletion } from '../../components/audio/useAudioDeletion';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';

export function SavedAudioRow(): ReactNode {
  const { audioHost } = useServices();
  const { t } = useTranslator();
  const { library, saver } = useAudioStorage();
  const { data: byteCount, isError } = useAudioByteCountQuery();
  const deleteAudio = useAudioDeletion(() => {
    saver.cancelAllSaves();
    return library.deleteAllPieces();
  });
  // Whether the deletion awaits confirmation.
  const [isConfirming, setIsConfirming] = useState(false);

  function describeSize(): string {
    if (!audioHost) return t('settings.audio.unavailable');
    if (isError) return t('settings.audio.sizeFailed');
    if (byteCount === undefined) return t('common.loading');
    return byteCount === 0 ? t('settings.audio.empty') : formatAudioSize(byteCount, t);
  }

  const canDelete = isError || Boolean(byteCount);
  return (
    <>
      <ListRow
        icon="cloud-download-outline"
        title={t('settings.audio.title')}
        description={describeSize()}
        trailing={
          canDelete && (
            <IconButton
              icon="trash-outline"
              label={t('settings.audio.deleteTitle')}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
        testID="saved-audio"
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.audio.deleteTitle')}
          message={t('settings.audio.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsConfirming(false);
            deleteAudio();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
