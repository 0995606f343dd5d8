// The address and directories shared by the dev server, the preview, the tests and the benchmarks.
import path from 'node:path';

export const PORT = Number(process.env.PORT ?? 8081);
export const PREVIEW_HOST = '127.0.0.1';
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PORT}`;

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
