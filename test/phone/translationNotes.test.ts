// A translation's marks, notes and credit, and the ayah's number, in the feed.
import { screen, within } from '@testing-library/react-native';

import { getAyahIndex } from '../../src/quran/ayah';
import { formatAyahMedallion, getAyahs } from '../../src/quran/ayahText';
import { openContentDatabase, openNotesDatabase } from '../support/contentDatabase';
import { launchOnboardedApp, openLink, pressElement } from './support/phoneDriver';

function getCard(key: string) {
  return within(screen.getByTestId(`card-${key}`));
}

async function replaceIkhlasTranslation(language: string, text: string, notes: string) {
  const database = await openContentDatabase();
  const ayahIndex = getAyahIndex({ surah: 112, ayah: 1 });
  const [{ translation }] = await getAyahs(database, ayahIndex, ayahIndex, language);
  await database.runAsync('UPDATE translations SET text = ?, has_notes = 1 WHERE id = ?', [
    text,
    translation.id,
  ]);
  const notesDatabase = await openNotesDatabase();
  await notesDatabase.runAsync('REPLACE INTO notes VALUES (?, ?)', [translation.id, notes]);
}

async function openIkhlas(language: string) {
  await launchOnboardedApp({ preferences: { language } });
  await openLink('reels/112/1');
}

beforeAll(async () => {
  const database = await openContentDatabase();
  await database.execAsync(`
    UPDATE editions SET translator = 'Publisher', source = 'QuranEnc.com', version = 'v1.2';
    UPDATE translations SET has_notes = 0 WHERE has_notes;`);
  await replaceIkhlasTranslation(
    'en',
    '(1) Marked,[12] twice.[13]',
    '[12]- <b>First</b> note<br />[13]- Second',
  );
  await replaceIkhlasTranslation('bn', 'Marked [১২]', '[১২] First note');
});

test("a Bengali mark has the digits of its note's label", async () => {
  await openIkhlas('bn');
  expect(getCard('112:1').getByTestId('translation')).toHaveTextContent('Marked ১২');

  await pressElement('open-notes');

  expect(screen.getByTestId('note')).toHaveTextContent('১২ First note');
});

describe('in English', () => {
  beforeEach(() => openIkhlas('en'));

  test('a translation has raised marks and no number of its own', () => {
    expect(getCard('112:1').getByTestId('translation')).toHaveTextContent('Marked, ¹² twice. ¹³');
  });

  test('the credit names the publisher, the source and the version', () => {
    expect(getCard('112:1').getByText(/Publisher · QuranEnc\.com · v1\.2/)).toBeOnTheScreen();
  });

  test('a tap on the translation opens its notes as plain text', async () => {
    await pressElement(getCard('112:1').getByTestId('translation'));

    expect(screen.getByText('12 First note')).toBeOnTheScreen();
    expect(screen.getByText('13 Second')).toBeOnTheScreen();
  });

  test('Close dismisses the notes', async () => {
    await pressElement('open-notes');

    await pressElement(screen.getByText('Close'));

    expect(screen.queryByTestId('notes')).toBeNull();
  });

  test('an ayah without notes has no button for them', async () => {
    await openLink('reels/114/2');

    expect(getCard('114:2').getByTestId('translation')).toBeOnTheScreen();
    expect(getCard('114:2').queryByTestId('open-notes')).toBeNull();
  });

  test("a screen reader gets a medallion's number", () => {
    const medallion = getCard('112:1').getByText(formatAyahMedallion(1), {
      includeHiddenElements: true,
    });

    expect(medallion).toHaveAccessibleName('1');
  });
});
