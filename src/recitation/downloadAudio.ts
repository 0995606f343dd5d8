// Downloads an audio file, and aborts a download that stops making progress.
import type { AudioFile, AudioHost, DownloadOptions } from '../services/audioHost';

const STALL_TIMEOUT_MS = 15_000;

/** Resolves to the saved file's URI. Rejects on failure, on abort and after a stall. */
export async function downloadAudio(
  audioHost: AudioHost,
  file: AudioFile,
  { signal, onProgress }: DownloadOptions,
): Promise<string> {
  if (signal.aborted) throw new Error(`The download of surah ${file.surah} was aborted.`);

  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let stallTimerId = setTimeout(abortDownload, STALL_TIMEOUT_MS);
  let lastFraction = 0;

  function handleProgress(fraction: number): void {
    if (fraction <= lastFraction) return;
    lastFraction = fraction;
    clearTimeout(stallTimerId);
    stallTimerId = setTimeout(abortDownload, STALL_TIMEOUT_MS);
    onProgress(fraction);
  }

  signal.addEventListener('abort', abortDownload);
  onProgress(0);
  try {
    return await audioHost.downloadFile(file, {
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } finally {
    clearTimeout(stallTimerId);
    signal.removeEventListener('abort', abortDownload);
  }
}
