// Serves the web export and the stand-in audio on one loopback port.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { Server } from 'node:http';

import express from 'express';

import { createAudioServer } from './audioServer';
import { PORT, PREVIEW_HOST, WEB_EXPORT_DIRECTORY } from './serverConfig';

export async function startPreviewServer(): Promise<Server> {
  if (!existsSync(WEB_EXPORT_DIRECTORY)) {
    throw new Error(`${WEB_EXPORT_DIRECTORY} does not exist. Run "npm run export:web" first.`);
  }

  const app = express();
  app.use(createAudioServer());
  // Every exported file but index.html has a content hash in its name.
  app.use(express.static(WEB_EXPORT_DIRECTORY, { index: false, immutable: true, maxAge: '1y' }));
  // A path with no file extension is a deep link.
  app.get(/^[^.]*$/, (_request, response) => {
    response.sendFile('index.html', { root: WEB_EXPORT_DIRECTORY });
  });

  const server = app.listen(PORT, PREVIEW_HOST);
  await once(server, 'listening');
  return server;
}
