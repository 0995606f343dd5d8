// A translation's marks, notes and credit, and the ayah's number, in the feed.
import { screen, within } from '@testing-library/react-native';

import { formatAyahMedallion } from '../../src/quran/ayahText';
import { openContentDatabase } from '../support/contentDatabase';
import { launchOnboardedApp, openLink, pressElement } from './support/phoneDriver';

/** Of 112:1 in English. */
const TRANSLATION_ID_SQL =
  "(SELECT first_translation_id + 6221 FROM editions WHERE language = 'en')";

function getCard(key: string) {
  return within(screen.getByTestId(`card-${key}`));
}

beforeAll(async () => {
  const database = await openContentDatabase();
  await database.execAsync(`
    UPDATE editions SET translator = 'Publisher', source = 'QuranEnc.com', version = 'v1.2';
    UPDATE translations SET text = '(1) Marked,[12] twice.[13]' WHERE id = ${TRANSLATION_ID_SQL};
    DELETE FROM notes;
    INSERT INTO notes VALUES (${TRANSLATION_ID_SQL}, '[12]- <b>First</b> note<br />[13]- Second');`);
});

beforeEach(async () => {
  await launchOnboardedApp();
  await openLink('reels/112/1');
});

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
  await openLink('reels/112/2');

  expect(getCard('112:2').getByTestId('translation')).toBeOnTheScreen();
  expect(getCard('112:2').queryByTestId('open-notes')).toBeNull();
});

test("a screen reader gets a medallion's number", () => {
  const medallion = getCard('112:1').getByText(formatAyahMedallion(1), {
    includeHiddenElements: true,
  });

  expect(medallion).toHaveAccessibleName('1');
});
