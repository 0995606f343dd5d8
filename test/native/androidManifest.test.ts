// The shield module's manifest agrees with its Kotlin, which no test can compile against Android.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const MAIN_DIRECTORY = path.join(__dirname, '../../modules/shield/android/src/main');
const COMPONENT_PATTERN = /^(?:internal )?class (\w+) : \w*(?:Activity|Service|Receiver)\(\)/m;

function readKotlinSources(): string[] {
  return readdirSync(MAIN_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.kt'))
    .map((filePath) => readFileSync(path.join(MAIN_DIRECTORY, filePath), 'utf8'));
}

async function readComponentAttributes() {
  const manifestPath = path.join(MAIN_DIRECTORY, 'AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const { activity, service, receiver } = manifest.application[0];
  return [...activity, ...service, ...receiver].map((component) => component.$);
}

test('declares exactly the activities, services and receivers of the Kotlin source', async () => {
  const classNames = readKotlinSources()
    .filter((source) => COMPONENT_PATTERN.test(source))
    .map((source) => `${source.match(/^package (.+)/m)[1]}.${source.match(COMPONENT_PATTERN)[1]}`);

  const declaredNames = (await readComponentAttributes()).map((entry) => entry['android:name']);
  expect(declaredNames.sort()).toEqual(classNames.sort());
});

test('protects the watchdog job with the permission that JobScheduler requires', async () => {
  expect(await readComponentAttributes()).toContainEqual(
    expect.objectContaining({
      'android:name': 'expo.modules.shield.service.WatchdogJobService',
      'android:permission': 'android.permission.BIND_JOB_SERVICE',
    }),
  );
});

test('registers no activity contract, whose launcher a recreated activity can invalidate', () => {
  expect(readKotlinSources().join('\n')).not.toContain('RegisterActivityContracts');
});
