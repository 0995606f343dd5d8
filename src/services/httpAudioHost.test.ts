// Runs against a real HTTP server on a loopback port.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http, { type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ReadableStream } from 'node:stream/web';

import type { FetchOptions } from './audioHost';
import { createHttpAudioHost } from './httpAudioHost';

const AUDIO = randomBytes(600_000);
const FILE = { reciterId: 'alafasy', surah: 97, byteCount: AUDIO.length };
const RANGE = { file: FILE, startByte: 1000, endByte: 301_000 };
const PIECE = AUDIO.subarray(RANGE.startByte, RANGE.endByte);
const RANGE_HEADERS = { 'Content-Range': 'bytes 1000-300999/600000' };

const sendPiece: RequestListener = ({ url, headers }, response) => {
  const isExpected =
    url === '/recitations/alafasy/097.mp3' && headers.range === 'bytes=1000-300999';
  if (isExpected) response.writeHead(206, RANGE_HEADERS).end(PIECE);
  else response.writeHead(404).end();
};

let handleRequest: RequestListener;
let server: http.Server;
let baseUrl: string;

/** Expo's `fetch` needs its native module, so Node's client sends the request. */
async function sendRequest(url: string, { headers, signal }: RequestInit) {
  const [response] = await once(http.get(url, { headers, signal }), 'response');
  return {
    status: response.statusCode,
    headers: new Headers(response.headers),
    body: ReadableStream.from(response),
  };
}

function fetchRange(options: Partial<FetchOptions> = {}) {
  const defaultOptions = { signal: new AbortController().signal, onProgress() {} };
  return createHttpAudioHost(baseUrl, sendRequest).fetchRange(RANGE, {
    ...defaultOptions,
    ...options,
  });
}

beforeEach(async () => {
  handleRequest = sendPiece;
  server = http.createServer((request, response) => handleRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(() => server.close().closeAllConnections());

test('returns the bytes of the range', async () => {
  expect(PIECE.equals(await fetchRange())).toBe(true);
});

test('accepts a base URL with a trailing slash', async () => {
  baseUrl += '/';

  expect(await fetchRange()).toHaveLength(PIECE.length);
});

test("forbids the system's URL cache to store the range", async () => {
  const requestReceived = once(server, 'request');

  await fetchRange();

  expect((await requestReceived)[0].headers['cache-control']).toBe('no-store');
});

test('reports progress as bytes arrive', async () => {
  const byteCounts: number[] = [];

  await fetchRange({ onProgress: (byteCount) => byteCounts.push(byteCount) });

  expect(byteCounts[0]).toBeLessThan(PIECE.length);
  expect(byteCounts.at(-1)).toBe(PIECE.length);
});

test('closes the connection to a host that ignores Range', async () => {
  let connectionClosed: Promise<unknown>;
  handleRequest = (_request, response) => {
    connectionClosed = once(response, 'close');
    response.writeHead(200, { 'Content-Length': 58_000_000 }).write(AUDIO);
  };

  await expect(fetchRange()).rejects.toThrow('status 200 with Content-Range null');
  await expect(connectionClosed).resolves.toEqual([]);
});

test.each<[string, RequestListener, RegExp]>([
  ['an HTTP error', (_request, response) => response.writeHead(503).end(), /status 503/],
  [
    'a file that was replaced',
    (_request, response) =>
      response.writeHead(206, { 'Content-Range': 'bytes 1000-300999/700000' }).end(PIECE),
    /700000, expected bytes 1000-300999\/600000/,
  ],
  [
    'a short body',
    (_request, response) => response.writeHead(206, RANGE_HEADERS).end(PIECE.subarray(1)),
    /returned 299999 bytes/,
  ],
  [
    'a dropped connection',
    (_request, response) =>
      response.writeHead(206, RANGE_HEADERS).write(PIECE.subarray(1), () => response.destroy()),
    /aborted/,
  ],
])('rejects %s', async (_name, requestListener, expectedMessage) => {
  handleRequest = requestListener;

  await expect(fetchRange()).rejects.toThrow(expectedMessage);
});

test('an abort ends a stalled transfer', async () => {
  handleRequest = (_request, response) => response.writeHead(206, RANGE_HEADERS).write('part');
  const controller = new AbortController();

  const result = fetchRange({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toThrow(/aborted/);
});
