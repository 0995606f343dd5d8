// Runs the Expo CLI without network access.
import { spawnSync } from 'node:child_process';

/** Exits the process if the command fails. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: projectDirectory,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
