// Fetches byte ranges of audio files from the app's static file host.
import { type AudioHost, getAudioPath } from './audioHost';

export function createHttpAudioHost(
  baseUrl: string,
  sendRequest: (url: string, init: RequestInit) => Promise<Response> = fetch,
): AudioHost {
  return {
    async fetchRange({ file, startByte, endByte }, { signal, onProgress }) {
      const url = `${baseUrl.replace(/\/+$/, '')}/${getAudioPath(file)}`;
      const range = `${startByte}-${endByte - 1}`;
      const transferController = new AbortController();
      const { status, headers, body } = await sendRequest(url, {
        // iOS's URL cache ignores Range, and would answer with the range that it stored earlier.
        headers: { Range: `bytes=${range}`, 'Cache-Control': 'no-store' },
        credentials: 'omit',
        signal: AbortSignal.any([signal, transferController.signal]),
      });

      // A host that ignores Range sends the whole file, and a replaced file has another size.
      const contentRange = headers.get('Content-Range');
      const expectedRange = `bytes ${range}/${file.byteCount}`;
      if (!body || contentRange !== expectedRange) {
        transferController.abort();
        throw new Error(
          `${url} returned status ${status} with Content-Range ${contentRange}, expected ${expectedRange}.`,
        );
      }

      const bytes = new Uint8Array(endByte - startByte);
      const reader = body.getReader();
      let byteCount = 0;
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        bytes.set(chunk.value, byteCount);
        byteCount += chunk.value.length;
        onProgress(byteCount);
      }
      if (byteCount !== bytes.length) {
        throw new Error(`${url} returned ${byteCount} bytes, expected ${bytes.length}.`);
      }
      return bytes;
    },
  };
}
