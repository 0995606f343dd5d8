import { spawnSync } from 'node:child_process';

/** HarfBuzz is an ES module that Jest cannot load, so it runs in a child process. */
function runNode(...nodeArguments: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', ...nodeArguments], { encoding: 'utf8' });
}

test.each([
  ['a sign that the font does not know', 'قَالُوا\u06df', 'draws a placeholder in'],
  ['a character that the font lacks', 'هُد\u08f0ى', 'lacks a glyph of'],
])('%s fails the build', (_name, word, expectedMessage) => {
  const script = `require(process.argv[1]).createWidthMeasurer().then((measure) => measure('${word}'))`;

  expect(runNode('--eval', script, require.resolve('./wordShaper'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${expectedMessage} "${word}"`),
  });
});

describe('ayah numbers 1 to 286', () => {
  let outlines: Record<string, string>[];

  beforeAll(() => {
    outlines = JSON.parse(runNode(require.resolve('../../test/support/shapeMedallions')).stdout);
  });

  test('each has its own outline', () => {
    expect(new Set(outlines.map((outline) => outline.current)).size).toBe(286);
  });

  test.each(['current', 'legacy'])(
    "the %s shaper draws each as its digits' medallion",
    (shaper) => {
      const wrongNumbers = outlines.flatMap((outline, index) =>
        outline[shaper] === outline.currentDigits ? [] : index + 1,
      );

      expect(wrongNumbers).toEqual([]);
    },
  );

  test('the legacy shaper would draw the digits 12 as 21', () => {
    expect(outlines[11].legacyDigits).toBe(outlines[20].currentDigits);
  });
});
