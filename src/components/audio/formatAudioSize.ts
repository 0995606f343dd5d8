// Formats the size of stored audio.
import type { Translator } from '../../i18n/translator';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up to whole megabytes, so that a size is never understated. */
export function formatAudioSize(byteCount: number, t: Translator['t']): string {
  return t('settings.audio.size', { size: Math.ceil(byteCount / BYTES_PER_MEGABYTE) });
}
