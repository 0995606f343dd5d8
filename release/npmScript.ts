// Runs a script from package.json.
import { spawnSync } from 'node:child_process';

/** Returns whether the script exited with status 0. */
export function runNpmScript(scriptName: 'content' | 'release:check'): boolean {
  return (
    spawnSync(`npm run --silent ${scriptName}`, { shell: true, stdio: 'inherit' }).status === 0
  );
}
