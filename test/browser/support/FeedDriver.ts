// Drives the verse feed from a browser test or a benchmark, with real touch input.
import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import type { PhoneDriver } from './PhoneDriver';

declare global {
  /** Every audio element that has played. Available inside `page.evaluate`. */
  const audioElements: Set<HTMLMediaElement>;
}

type ScenarioArguments = Parameters<PhoneDriver['openScenario']>;
type FeedOptions = ScenarioArguments[1] & { scenario?: ScenarioArguments[0] };

/** The finger's positions in an upward swipe, as fractions of the list's height. */
const SWIPE_PATH = [0.8, 0.74, 0.68, 0.62, 0.56, 0.5, 0.44, 0.38, 0.32, 0.26, 0.2];
const SWIPE_STEP_SECONDS = 0.016;
/** Keeps the finger off the words. */
const EDGE_INSET = 6;

/** expo-audio keeps its elements outside the document, where no locator finds them. */
function recordAudioElements(): void {
  const elements = new Set<HTMLMediaElement>();
  const { play } = HTMLMediaElement.prototype;
  Object.assign(globalThis, { audioElements: elements });
  HTMLMediaElement.prototype.play = function recordAndPlay() {
    elements.add(this);
    dispatchEvent(new CustomEvent('audioplay', { detail: this }));
    return play.call(this);
  };
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible.`);
  return box;
}

export class FeedDriver {
  readonly list: Locator;
  readonly playButton: Locator;
  readonly seekBar: Locator;
  readonly highlightedWords: Locator;
  readonly readingStatus: Locator;

  constructor(
    readonly page: Page,
    private readonly cdpSession: CDPSession,
  ) {
    this.list = page.getByTestId('feed');
    this.playButton = page.getByTestId('play-pause');
    this.seekBar = page.getByTestId('seek-bar');
    this.highlightedWords = page.getByTestId(/^lit-word-/);
    this.readingStatus = page.getByTestId('reading-status');
  }

  getCard(ayahKey: string): Locator {
    return this.page.getByTestId(`card-${ayahKey}`);
  }

  async expectCurrentCard(ayahKey: string) {
    await expect(this.getCard(ayahKey)).toBeInViewport({ ratio: 0.99 });
    await expect(this.getCard(ayahKey)).not.toHaveAttribute('aria-hidden', 'true');
  }

  /** `wordKey` is such as `2:255:3`. The locator matches the word whether or not it is highlighted. */
  getWord(wordKey: string): Locator {
    return this.page.getByTestId(new RegExp(`^(lit-)?word-${wordKey}$`));
  }

  getHighlightedWord(ayahKey: string): Locator {
    return this.page.getByTestId(new RegExp(`^lit-word-${ayahKey}:`));
  }

  /** Describes the audio elements that are playing. */
  getAudibleAudio() {
    return this.page.evaluate(() =>
      [...audioElements]
        .filter((element) => !element.paused)
        .map(({ src, playbackRate, preservesPitch }) => ({
          file: src.split('/').slice(-2).join('/'),
          playbackRate,
          preservesPitch,
        })),
    );
  }

  /** Scrolls the open picker until the item with `testId` is mounted, and returns the item. */
  async findPickerItem(testId: string, direction: 'down' | 'up'): Promise<Locator> {
    const item = this.page.getByTestId(testId);
    await this.page.getByRole('dialog').hover();
    while ((await item.count()) === 0) {
      await this.page.mouse.wheel(0, direction === 'down' ? 400 : -400);
      await this.page.waitForTimeout(100);
    }
    await item.scrollIntoViewIfNeeded();
    return item;
  }

  async pressFinger() {
    const box = await getBox(this.list);
    const touchPoints = [{ x: box.x + EDGE_INSET, y: box.y + box.height / 2 }];
    await this.cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }

  async liftFinger() {
    await this.cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Each event carries its own timestamp, so the fling's velocity is the same under any load. */
  async swipeList(direction: 'next' | 'previous', startArea = this.list) {
    const box = await getBox(startArea);
    const { height: listHeight } = await getBox(this.list);
    const fractions = direction === 'next' ? SWIPE_PATH : [...SWIPE_PATH].reverse();
    const points = fractions.map((fraction) => ({
      x: box.x + EDGE_INSET,
      y: box.y + box.height * fractions[0] + listHeight * (fraction - fractions[0]),
    }));
    let timestamp = Date.now() / 1000;

    for (const [index, point] of points.entries()) {
      const type = index === 0 ? 'touchStart' : 'touchMove';
      timestamp += SWIPE_STEP_SECONDS;
      await this.cdpSession.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [point],
        timestamp,
      });
    }
    await this.cdpSession.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
}

export async function reloadWithPreferences(phone: PhoneDriver, changes: object): Promise<void> {
  await phone.page.addInitScript((values) => {
    const storedFields = JSON.parse(localStorage.getItem('persist:preferences') ?? '{}');
    for (const [name, value] of Object.entries(values)) storedFields[name] = JSON.stringify(value);
    localStorage.setItem('persist:preferences', JSON.stringify(storedFields));
  }, changes);
  await phone.reloadPage();
}

/** Opens the feed at `ayahKey` through its deep link, by default during a lock. */
export async function openFeed(
  phone: PhoneDriver,
  ayahKey: string,
  { scenario = 'locked', ...options }: FeedOptions = {},
): Promise<FeedDriver> {
  const { page } = phone;
  await page.addInitScript(recordAudioElements);
  const path = `/reels/${ayahKey.replace(':', '/')}`;
  await phone.openScenario(scenario, { path, reciter: 'test-slow', ...options });
  const feed = new FeedDriver(page, await page.context().newCDPSession(page));
  await feed.getWord(`${ayahKey}:1`).waitFor();
  return feed;
}
