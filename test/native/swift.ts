// Tests the Foundation-only Swift, and checks the syntax of the files that need the iOS SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORIES = ['modules/backup/ios', 'modules/shield/ios', 'targets'];
const CORE_DIRECTORY = 'modules/shield/ios/Shared/Core';

/** A root file system with Swift installed, for a host that has no Swift package. */
const chrootDirectory = process.env.SWIFT_CHROOT;

function runSwiftCommand(command: string, args: string[], packageDirectory: string): void {
  if (!chrootDirectory) {
    execFileSync(command, args, { cwd: packageDirectory, stdio: 'inherit' });
    return;
  }
  // Swift locates its libraries through /proc. `unshare` mounts it for this command only.
  const unshareArgs = [
    '--pid',
    '--fork',
    '--mount-proc',
    `--root=${chrootDirectory}`,
    `--wd=/${path.relative(chrootDirectory, packageDirectory)}`,
  ];
  execFileSync('unshare', [...unshareArgs, command, ...args], {
    env: { ...process.env, HOME: '/root', TMPDIR: '/tmp' },
    stdio: 'inherit',
  });
}

function listSwiftFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => path.join(directory, fileName));
}

/** Throws if a file has a syntax error or a test fails. */
export function runSwiftTests(planCasesPath: string): void {
  const temporaryDirectory = chrootDirectory ? path.join(chrootDirectory, 'tmp') : tmpdir();
  const packageDirectory = mkdtempSync(path.join(temporaryDirectory, 'mawqut-swift-'));

  function copyIntoPackage(source: string, destination: string): void {
    cpSync(path.resolve(PROJECT_ROOT, source), path.join(packageDirectory, destination), {
      recursive: true,
    });
  }

  try {
    copyIntoPackage('test/native/swift', '.');
    copyIntoPackage(CORE_DIRECTORY, 'Sources');
    copyIntoPackage(planCasesPath, 'plan-cases.json');
    for (const directory of SOURCE_DIRECTORIES) copyIntoPackage(directory, directory);

    const swiftFiles = SOURCE_DIRECTORIES.flatMap(listSwiftFiles);
    runSwiftCommand('swiftc', ['-frontend', '-parse', ...swiftFiles], packageDirectory);
    console.log(`Parsed ${swiftFiles.length} Swift files.`);
    runSwiftCommand('swift', ['test', '-Xswiftc', '-warnings-as-errors'], packageDirectory);
  } finally {
    rmSync(packageDirectory, { recursive: true, force: true });
  }
}
