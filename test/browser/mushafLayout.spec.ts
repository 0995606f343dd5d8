import { PAGE_COUNT } from '../../src/quran/pages';
import { expect, test } from './support/fixtures';

/** Runs in the browser: turns through every page and measures every word of every line. */
async function inspectAllPages(pageCount: number) {
  /** Covers the ink of a leading ٱ or آ, which overhangs its word. */
  const EDGE_CLEARANCE = 6;
  const errors: string[] = [];
  let lineCount = 0;

  const findElement = (testId: string) =>
    document.querySelector<HTMLElement>(`[data-testid="${testId}"]`);

  /** Excludes the space on each side of the word. */
  function getWordBox(word: Element): DOMRect {
    const range = new Range();
    range.setStart(word.firstChild, 1);
    range.setEnd(word.firstChild, word.textContent.length - 1);
    return range.getBoundingClientRect();
  }

  function findLineErrors(line: Element, frameBox: DOMRect): string[] {
    const lineBox = line.getBoundingClientRect();
    const boxes = [...line.querySelectorAll('[dir=auto]')].map(getWordBox);
    const checks = {
      wraps: boxes.some((box) => box.height > 1.5 * lineBox.height),
      overflows:
        boxes[0].right > frameBox.right - EDGE_CLEARANCE ||
        boxes.at(-1).left < frameBox.left + EDGE_CLEARANCE,
      'has overlapping words': boxes.slice(1).some((box, index) => box.right > boxes[index].left),
      'overlaps the next line':
        lineBox.bottom - 1 >
        (line.nextElementSibling?.getBoundingClientRect().top ?? frameBox.bottom),
    };
    return Object.keys(checks).filter((name) => checks[name]);
  }

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const testId = `mushaf-page-${pageNumber}`;
    while (!findElement(testId)) await new Promise((resolve) => setTimeout(resolve));
    const frame = findElement(testId);
    frame.querySelectorAll('[data-testid="mushaf-line"]').forEach((line, index) => {
      lineCount += 1;
      for (const error of findLineErrors(line, frame.getBoundingClientRect())) {
        errors.push(`page ${pageNumber}, text line ${index + 1} ${error}`);
      }
    });
    findElement('next-page').click();
    await Promise.resolve();
  }
  return { lineCount, errors };
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const width of [320, 430]) {
  test(`no line of the 604 pages wraps, overflows or overlaps at ${width} px`, async ({
    page,
    phone,
  }) => {
    test.slow();
    // At this height, only the width limits the font size, so the lines are at their tightest.
    await page.setViewportSize({ width, height: 1100 });
    await phone.openScenario('locked', { path: '/mushaf/1' });
    // Hidden elements keep their geometry and cost no painting.
    await page.addStyleTag({ content: 'body { visibility: hidden }' });

    expect(await page.evaluate(inspectAllPages, PAGE_COUNT)).toEqual({
      lineCount: 8820,
      errors: [],
    });
  });
}
