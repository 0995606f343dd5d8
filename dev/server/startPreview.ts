// `npm run serve`: serves the last web export.
import { startPreviewServer } from './previewServer';
import { PREVIEW_URL } from './serverConfig';

void startPreviewServer().then(() => console.log(`Mawqut: ${PREVIEW_URL}`));
