// Deletes stored audio and tells the user the outcome.
import { useMutation } from '@tanstack/react-query';

import { useTranslator } from '../../i18n/TranslatorContext';
import { showToast } from '../ui/ToastHost';

export function useAudioDeletion(deleteAudio: () => Promise<void>): () => void {
  const { t } = useTranslator();
  return useMutation({
    mutationFn: deleteAudio,
    onSuccess: () => showToast(t('settings.audio.deleted')),
    onError: () => showToast(t('settings.audio.deleteFailed')),
  }).mutate;
}
