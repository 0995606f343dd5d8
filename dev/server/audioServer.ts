// The stand-in audio server: files from MEDIA_DIR where they exist, otherwise generated test audio.
import path from 'node:path';

import express, { type Express, type Request, type Response } from 'express';

import { getTestAudio } from '../content/testAudio';
import { GENERATED_AUDIO_HEADER } from '../standIns/httpAudioSource';
import { PROJECT_DIRECTORY } from './serverConfig';

/** A browser can seek in audio only if the server honours the Range header. */
function sendAudio(request: Request, response: Response, audio: Buffer): void {
  const ranges = request.range(audio.length);
  const range = Array.isArray(ranges) ? ranges[0] : undefined;

  response.type('audio/mpeg').set('Accept-Ranges', 'bytes');
  if (!range) {
    response.send(audio);
    return;
  }
  response
    .status(206)
    .set('Content-Range', `bytes ${range.start}-${range.end}/${audio.length}`)
    .send(audio.subarray(range.start, range.end + 1));
}

export function createAudioServer(): Express {
  const app = express();
  // Express would compute a different ETag for each range of one file.
  app.disable('etag');

  if (process.env.MEDIA_DIR) {
    const mediaDirectory = path.resolve(PROJECT_DIRECTORY, process.env.MEDIA_DIR);
    app.use('/recitations', express.static(path.join(mediaDirectory, 'recitations')));
  }
  app.get('/recitations/:reciterId/:surah.mp3', async (request, response) => {
    const audio = await getTestAudio(request.params.reciterId, Number(request.params.surah));
    if (audio) sendAudio(request, response.set(GENERATED_AUDIO_HEADER, 'true'), audio);
    else response.sendStatus(404);
  });
  return app;
}
