// Tests the SDK-free Kotlin on a JVM, and checks the syntax and style of every Kotlin file.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const MODULE_DIRECTORY = 'modules/shield/android';
const CORE_DIRECTORY = `${MODULE_DIRECTORY}/src/main/java/expo/modules/shield/core`;
const TEST_DIRECTORY = 'test/native/kotlin';

/** From Debian's libgoogle-gson-java and junit4 packages. */
const LIBRARY_JARS = ['gson', 'junit4', 'hamcrest'].map((name) => `/usr/share/java/${name}.jar`);

/** React Native's Kotlin version, and the Java library of Android API 26. */
const TARGET_OPTIONS = ['-language-version', '2.1', '-api-version', '2.1', '-Xjdk-release=1.8'];

/** A micromamba environment with conda-forge's kotlin and ktlint. */
const kotlinPrefix = process.env.KOTLIN_PREFIX ?? '/opt/mawqut-kotlin';

function runKotlinCommand(command: string, args: string[]): void {
  execFileSync('micromamba', ['run', '--prefix', kotlinPrefix, command, ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

function createClasspathOption(...directories: string[]): string[] {
  return ['-classpath', [...LIBRARY_JARS, ...directories].join(path.delimiter)];
}

function listTestClasses(): string[] {
  return readdirSync(path.join(PROJECT_ROOT, TEST_DIRECTORY))
    .filter((fileName) => fileName.endsWith('Test.kt'))
    .map((fileName) => `expo.modules.shield.core.${path.basename(fileName, '.kt')}`);
}

/** Throws if a file has a syntax or style error or a test fails. */
export function runKotlinTests(planCasesPath: string): void {
  runKotlinCommand('ktlint', [
    `--editorconfig=${MODULE_DIRECTORY}/.editorconfig`,
    `${MODULE_DIRECTORY}/src/**/*.kt`,
    `${TEST_DIRECTORY}/*.kt`,
  ]);

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mawqut-kotlin-'));
  try {
    runKotlinCommand('kotlinc', [
      '-Werror',
      ...TARGET_OPTIONS,
      ...createClasspathOption(),
      '-d',
      outputDirectory,
      CORE_DIRECTORY,
      TEST_DIRECTORY,
    ]);
    runKotlinCommand('kotlin', [
      `-DplanCasesPath=${planCasesPath}`,
      ...createClasspathOption(outputDirectory),
      'org.junit.runner.JUnitCore',
      ...listTestClasses(),
    ]);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
