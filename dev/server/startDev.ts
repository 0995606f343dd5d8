// `npm run dev`: serves the dev entry on loopback, or with `-- --lan` to phones on the network.
import { runExpo } from './runExpo';
import { DEV_DIRECTORY, PORT } from './serverConfig';

const cliArguments = ['start', '--port', String(PORT), ...process.argv.slice(2)];
if (!cliArguments.includes('--lan')) cliArguments.push('--localhost');
// `--web` only opens a browser window: the web bundle is served either way.
if (process.stdout.isTTY) cliArguments.push('--web');

console.log(`Mawqut: http://localhost:${PORT}`);
runExpo(DEV_DIRECTORY, cliArguments);
