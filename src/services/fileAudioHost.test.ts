import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http, { type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { listFilePaths, Paths } from '../../test/support/nodeFileSystem';
import type { AudioHost, DownloadOptions } from './audioHost';
import { createFileAudioHost } from './fileAudioHost';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/nodeFileSystem'));

const AUDIO = randomBytes(300_000);
const FIRST_HALF = AUDIO.subarray(0, AUDIO.length / 2);
const FILE = { reciterId: 'alafasy', surah: 97, byteCount: AUDIO.length };

const sendAudio: RequestListener = (request, response) => {
  if (request.url === '/recitations/alafasy/097.mp3') response.end(AUDIO);
  else response.writeHead(404).end();
};
const sendHalfAndStall: RequestListener = (_request, response) => response.write(FIRST_HALF);

let handleRequest: RequestListener;
let server: http.Server;
let baseUrl: string;
let audioHost: AudioHost;

function downloadFile(options: Partial<DownloadOptions> = {}) {
  const defaultOptions = { signal: new AbortController().signal, onProgress: () => {} };
  return audioHost.downloadFile(FILE, { ...defaultOptions, ...options });
}

/** Resolves once part of the file is on disk. */
async function startStalledDownload() {
  handleRequest = sendHalfAndStall;
  const controller = new AbortController();
  let result!: Promise<unknown>;
  await new Promise((onProgress) => {
    result = downloadFile({ signal: controller.signal, onProgress }).catch(() => 'rejected');
  });
  handleRequest = sendAudio;
  return { controller, result };
}

beforeEach(async () => {
  Paths.cache = fs.mkdtempSync(path.join(os.tmpdir(), 'mawqut-cache-'));
  Paths.availableDiskSpace = Infinity;
  handleRequest = sendAudio;
  server = http.createServer((request, response) => handleRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  audioHost = createFileAudioHost(baseUrl);
});

afterEach(() => {
  server.close().closeAllConnections();
  fs.rmSync(Paths.cache, { recursive: true });
});

test('saves a complete file in the cache directory', async () => {
  const uri = await downloadFile();

  expect(listFilePaths(Paths.cache)).toEqual([uri]);
  expect(fs.readFileSync(uri).equals(AUDIO)).toBe(true);
});

test('finds a saved file after a restart', async () => {
  const uri = await downloadFile();

  expect(await createFileAudioHost(baseUrl).getSavedUri(FILE)).toBe(uri);
});

test('accepts a base URL with a trailing slash', async () => {
  audioHost = createFileAudioHost(`${baseUrl}/`);

  await expect(downloadFile()).resolves.toMatch(/\.mp3$/);
});

test('reports increasing progress that ends at 1', async () => {
  const fractions: number[] = [];

  await downloadFile({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions[0]).toBeLessThan(1);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test.each<[string, RequestListener, RegExp]>([
  ['an HTTP error', (_request, response) => response.writeHead(503).end(), /503/],
  [
    'an error page served as 200',
    (_request, response) => response.end('<html>Sign in to this network</html>'),
    /returned 36 bytes/,
  ],
  ['a truncated file', (_request, response) => response.end(FIRST_HALF), /returned 150000 bytes/],
  [
    'a dropped connection',
    (_request, response) => response.write(FIRST_HALF, () => response.destroy()),
    /aborted/,
  ],
])('%s leaves no file', async (_errorName, requestListener, expectedMessage) => {
  handleRequest = requestListener;

  await expect(downloadFile()).rejects.toThrow(expectedMessage);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

test('an unreachable host leaves no file', async () => {
  await once(server.close(), 'close');

  await expect(downloadFile()).rejects.toThrow(/ECONNREFUSED/);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

test('a full disk leaves no file', async () => {
  Paths.availableDiskSpace = FIRST_HALF.length;

  await expect(downloadFile()).rejects.toThrow(/ENOSPC/);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

test('a cancelled download leaves no file', async () => {
  const { controller, result } = await startStalledDownload();

  controller.abort();

  expect(await result).toBe('rejected');
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

test('a download in progress does not count as saved', async () => {
  await startStalledDownload();

  expect(await audioHost.getSavedUri(FILE)).toBeNull();
  expect(await audioHost.getSavedByteCount()).toBe(0);
});

test('cancelling a download does not affect its retry', async () => {
  const { controller } = await startStalledDownload();

  const retry = downloadFile();
  controller.abort();

  expect(fs.readFileSync(await retry).equals(AUDIO)).toBe(true);
});

test('the first download after a kill deletes the partial files', async () => {
  await startStalledDownload();
  await startStalledDownload();
  audioHost = createFileAudioHost(baseUrl);

  const uri = await downloadFile();

  expect(listFilePaths(Paths.cache)).toEqual([uri]);
});

test('replaces a saved file of the wrong size', async () => {
  fs.truncateSync(await downloadFile(), 1000);

  expect(await audioHost.getSavedUri(FILE)).toBeNull();
  expect(fs.statSync(await downloadFile()).size).toBe(AUDIO.length);
});

test('deleting saved files frees their bytes', async () => {
  await downloadFile();
  expect(await audioHost.getSavedByteCount()).toBe(AUDIO.length);

  await audioHost.deleteSavedFiles();

  expect(await audioHost.getSavedByteCount()).toBe(0);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});
