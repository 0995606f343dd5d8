// The size of the downloaded recitations, and the way to delete them.
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { showToast } from '../../components/ui/ToastHost';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';

const BYTES_PER_MEGABYTE = 1_000_000;

export function SavedAudioRow(): ReactNode {
  const { audioHost } = useServices();
  const { t } = useTranslator();
  // The total size of the saved files, or the state of the request for it.
  const [byteCount, setByteCount] = useState<number | 'loading' | 'failed'>('loading');
  // Whether the deletion awaits confirmation.
  const [isConfirming, setIsConfirming] = useState(false);

  const refreshByteCount = useCallback(() => {
    audioHost?.getSavedByteCount().then(setByteCount, () => setByteCount('failed'));
  }, [audioHost]);
  useFocusEffect(refreshByteCount);

  async function deleteAudio(): Promise<void> {
    setIsConfirming(false);
    try {
      await audioHost?.deleteSavedFiles();
      showToast(t('settings.audio.deleted'));
    } catch {
      showToast(t('settings.audio.deleteFailed'));
    }
    refreshByteCount();
  }

  function describeSize(): string {
    if (!audioHost) return t('settings.audio.unavailable');
    if (byteCount === 'loading') return t('common.loading');
    if (byteCount === 'failed') return t('settings.audio.sizeFailed');
    if (byteCount === 0) return t('settings.audio.empty');
    return t('settings.audio.size', { size: Math.ceil(byteCount / BYTES_PER_MEGABYTE) });
  }

  const canDelete = byteCount !== 'loading' && byteCount !== 0;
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
          onConfirm={deleteAudio}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
