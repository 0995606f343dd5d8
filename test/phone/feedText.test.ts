// The text of a card, its settings, and what a highlight costs.
import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime, launchOnboardedApp, openLink, pressElement } from './support/phoneDriver';

const ACCENT_COLOR = '#ffd98a';
const WITH_HIDDEN = { includeHiddenElements: true };

const getHighlightedWord = () => screen.getByTestId(/^lit-word-/, WITH_HIDDEN);
const getFontSize = (element) => StyleSheet.flatten(element.props.style).fontSize;
const getCard = (ayahKey: string) => within(screen.getByTestId(`card-${ayahKey}`));

/** With the sound off, the highlight needs no audio. */
async function openSilentReader(path: string, preferences = {}): Promise<void> {
  await launchOnboardedApp({
    preferences: { reciterId: 'test-slow', isSoundEnabled: false, ...preferences },
  });
  await openLink(path);
}

function tapWord(wordKey: string): Promise<void> {
  return pressElement(screen.getByTestId(`word-${wordKey}`, WITH_HIDDEN));
}

async function playToWord(wordKey: string): Promise<void> {
  await pressElement('play-pause');
  while (!screen.queryByTestId(`lit-word-${wordKey}`, WITH_HIDDEN)) await advanceTime(50);
}

async function toggleSetting(name: string): Promise<void> {
  await pressElement('tab-Settings');
  await pressElement(screen.getByText(name));
  await pressElement('tab-Reels');
}

describe('the transliteration', () => {
  test('is highlighted in step with the Arabic', async () => {
    await openSilentReader('reels/112/4');

    await playToWord('112:4:3');

    expect(screen.getByTestId('transliteration-112:4:3')).toHaveStyle({ color: ACCENT_COLOR });
  });

  test.each(['ar', 'ur', 'fa'])('starts off in %s', async (language) => {
    await openSilentReader('reels/112/1', { language });

    expect(getCard('112:1').queryByText('qul', WITH_HIDDEN)).toBeNull();
  });

  test('can stand under each word', async () => {
    await openSilentReader('reels/112/1');

    await toggleSetting('Under each word');

    const arabicPane = within(getCard('112:1').getByTestId('arabic-pane'));
    expect(arabicPane.getByText('qul', WITH_HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByTestId('transliteration-pane')).toBeNull();
  });
});

describe("the highlighted word's meaning", () => {
  test('is shown by default in English', async () => {
    await openSilentReader('reels/112/1');

    await playToWord('112:1:2');

    expect(screen.getByTestId('meaning')).toHaveTextContent('He');
  });

  test('is not shown by default in French', async () => {
    await openSilentReader('reels/112/1', { language: 'fr' });

    await playToWord('112:1:2');

    expect(screen.queryByTestId('meaning')).toBeNull();
  });

  test('can be turned on in French, where the option says that it is English', async () => {
    await openSilentReader('reels/112/1', { language: 'fr' });
    await toggleSetting('En anglais, pour le mot surligné');

    await playToWord('112:1:2');

    expect(screen.getByTestId('meaning')).toHaveTextContent('He');
  });
});

test('no word stays highlighted after a silent jump', async () => {
  await openSilentReader('reels/112/4');
  await tapWord('112:4:2');
  await pressElement('play-pause');
  expect(getHighlightedWord()).toBeOnTheScreen();

  await pressElement('previous-ayah');

  expect(screen.queryByTestId(/^lit-/, WITH_HIDDEN)).toBeNull();
});

test.each(['reels/73/20', 'mushaf/575'])('a highlight at /%s mounts no view', async (path) => {
  const listViews = () =>
    screen.getByTestId(/^screen-/).findAll((view) => typeof view.type === 'string');
  await openSilentReader(path);
  await tapWord('73:20:1');
  const viewsBefore = new Set(listViews());
  const testIdBefore = getHighlightedWord().props.testID;

  await advanceTime(5000);

  expect(getHighlightedWord().props.testID).not.toBe(testIdBefore);
  const newViews = listViews().filter((view) => !viewsBefore.has(view));
  expect(newViews.map(({ type }) => type)).toEqual([]);
});

describe('with a raised text size', () => {
  beforeEach(() => openSilentReader('reels/94/6', { textSize: 44 }));

  test("the preview's sizes equal the feed's", async () => {
    const feedSizes = ['word-94:6:1', 'transliteration-94:6:1', 'translation'].map((testId) =>
      getFontSize(getCard('94:6').getByTestId(testId, WITH_HIDDEN)),
    );

    await pressElement('tab-Settings');

    const previewSizes = ['ayah-preview-arabic', 'ayah-preview-transliteration', 'translation'].map(
      (testId) => getFontSize(screen.getByTestId(testId)),
    );
    expect(previewSizes).toEqual(feedSizes);
  });

  test('the Mushaf offers the same ayah in the feed', async () => {
    await pressElement('tab-Mushaf');

    await pressElement(screen.getByRole('button', { name: 'Larger text' }));

    expect(screen.getByTestId('card-94:6')).toBeOnTheScreen();
  });
});
