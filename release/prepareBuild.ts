// The eas-build-post-install hook, which EAS runs in every cloud and local build before bundling.
import { runNpmScript } from './npmScript';

// The release check builds the content asset too.
const scriptName = process.env.EAS_BUILD_PROFILE === 'production' ? 'release:check' : 'content';

if (!runNpmScript(scriptName)) process.exitCode = 1;
