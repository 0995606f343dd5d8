// `npm run export:web`: builds the optimised web export of the dev entry.
import { runExpo } from './runExpo';
import { DEV_DIRECTORY, WEB_EXPORT_DIRECTORY } from './serverConfig';

runExpo(DEV_DIRECTORY, [
  'export',
  '--platform',
  'web',
  '--output-dir',
  WEB_EXPORT_DIRECTORY,
  ...process.argv.slice(2),
]);
