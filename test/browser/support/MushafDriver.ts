// Drives the Mushaf from a browser test or a benchmark.
import { expect, type Locator, type Page } from '@playwright/test';

/** The finger's positions in a rightward swipe, as fractions of the page's width. */
const SWIPE_PATH = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];

export class MushafDriver {
  readonly playButton: Locator;

  constructor(private readonly page: Page) {
    this.playButton = page.getByTestId('play-pause');
  }

  /** Waits until `pageNumber` is the open page and has stopped moving. */
  async expectPage(pageNumber: number) {
    const frame = this.page.getByTestId(`mushaf-page-${pageNumber}`);
    await expect(async () => {
      const viewport = await this.page.getByTestId('mushaf-pages').boundingBox();
      const box = await frame.boundingBox();
      expect(box.x + box.width / 2).toBe(viewport.x + viewport.width / 2);
    }).toPass({ timeout: 30_000, intervals: [100] });
  }

  /** `wordKey` is such as `2:255:3`. */
  async tapWord(wordKey: string) {
    await this.page.getByTestId(`word-${wordKey}`).click();
  }

  getHighlightedWord(ayahKey: string): Locator {
    return this.page.getByTestId(new RegExp(`^lit-word-${ayahKey}:`));
  }

  async openJumpList(tab: 'surah' | 'juz' | 'page') {
    await this.page.getByTestId('jump-button').click();
    await this.page.getByTestId(`folder-tab-${tab}`).click();
  }

  async submitPageNumber(text: string) {
    await this.openJumpList('page');
    await this.page.getByTestId('page-input').fill(text);
    await this.page.getByTestId('open-page').click();
  }

  /** Sends real touch events. */
  async swipePage(direction: 'left' | 'right', beforeRelease?: () => Promise<void>) {
    const box = await this.page.getByTestId('mushaf-pages').boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    for (const [index, fraction] of SWIPE_PATH.entries()) {
      const x = box.x + box.width * (direction === 'right' ? fraction : 1 - fraction);
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y: box.y + box.height / 2 }],
      });
    }
    await beforeRelease?.();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }
}
