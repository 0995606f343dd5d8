// The part of expo-file-system that the audio host uses, on Node's file system and HTTP client.
// As in the Android implementation, a download streams into its destination and stays on failure.
import { once } from 'node:events';
import fs from 'node:fs';
import http, { type IncomingMessage } from 'node:http';
import path from 'node:path';

interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: { bytesWritten: number; totalBytes: number }) => void;
}

/** A test assigns both fields. A download that exceeds `availableDiskSpace` fails. */
export const Paths = { cache: '', availableDiskSpace: Infinity };

export function listFilePaths(directoryPath: string): string[] {
  return fs
    .readdirSync(directoryPath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

class Entry {
  uri: string;

  constructor(parent: string | Entry, name: string) {
    this.uri = path.join(typeof parent === 'string' ? parent : parent.uri, name);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  get size() {
    return listFilePaths(this.uri).reduce((sum, filePath) => sum + fs.statSync(filePath).size, 0);
  }

  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.uri);
  }
}

export class File extends Entry {
  static async downloadFileAsync(url: string, file: File, { signal, onProgress }: DownloadOptions) {
    const [response] = (await once(http.get(url, { signal }), 'response')) as [IncomingMessage];
    if (response.statusCode !== 200) throw new Error(`response has status: ${response.statusCode}`);

    const totalBytes = Number(response.headers['content-length'] ?? -1);
    fs.writeFileSync(file.uri, '', { flag: 'wx' });
    for await (const chunk of response) {
      if (file.size + chunk.length > Paths.availableDiskSpace) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
      fs.appendFileSync(file.uri, chunk);
      onProgress({ bytesWritten: file.size, totalBytes });
    }
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}
