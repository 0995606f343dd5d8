// Downloads recitations into the cache directory, which iOS and Android exclude from backups.
import { Directory, File, Paths } from 'expo-file-system';

import { type AudioFile, type AudioHost, getAudioPath } from './audioHost';

export function createFileAudioHost(baseUrl: string): AudioHost {
  const savedDirectory = new Directory(Paths.cache, 'recitations');
  const partialDirectory = new Directory(Paths.cache, 'partial-downloads');
  let downloadCount = 0;

  function getSavedFile({ reciterId, surah }: AudioFile): File {
    return new File(savedDirectory, `${reciterId}-${surah}.mp3`);
  }

  /** Each download has its own file, so an aborted download cannot delete its retry's data. */
  function createPartialFile(): File {
    // Any file present before this process's first download was left by a killed process.
    if (downloadCount === 0 && partialDirectory.exists) partialDirectory.delete();
    partialDirectory.create({ idempotent: true });
    downloadCount += 1;
    return new File(partialDirectory, `${downloadCount}.mp3`);
  }

  return {
    async getSavedUri(file) {
      const savedFile = getSavedFile(file);
      return savedFile.exists && savedFile.size === file.byteCount ? savedFile.uri : null;
    },

    async downloadFile(file, { signal, onProgress }) {
      const url = `${baseUrl.replace(/\/+$/, '')}/${getAudioPath(file)}`;
      const partialFile = createPartialFile();
      const savedFile = getSavedFile(file);
      try {
        await File.downloadFileAsync(url, partialFile, {
          signal,
          // The reported total is -1 when the response has no Content-Length.
          onProgress: ({ bytesWritten }) => onProgress(Math.min(1, bytesWritten / file.byteCount)),
        });
        if (partialFile.size !== file.byteCount) {
          throw new Error(`${url} returned ${partialFile.size} bytes, expected ${file.byteCount}.`);
        }
        savedDirectory.create({ idempotent: true });
        await partialFile.move(savedFile, { overwrite: true });
        return savedFile.uri;
      } catch (error) {
        // Android streams into the destination, so a failed download leaves part of a file.
        if (partialFile.exists) partialFile.delete();
        throw error;
      }
    },

    getSavedByteCount: async () => (savedDirectory.exists ? (savedDirectory.size ?? 0) : 0),

    async deleteSavedFiles() {
      if (savedDirectory.exists) savedDirectory.delete();
    },
  };
}
