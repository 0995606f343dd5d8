import { createApps, getPrayerMs, MONDAY } from '../../../test/support/lockFixtures';
import { openSqlJsDatabase } from '../../../test/support/sqlJsDatabase';
import { TestPhone } from '../../../test/support/TestPhone';
import { selectErrors } from '../errors/errorsSlice';
import { selectBlockedApps } from '../lock/lockSlice';
import { selectStreak } from '../progress/progress';
import { recoverDatabase } from './recoveryThunks';

const PAGE_BYTE_COUNT = 4096;
const DONE_DAY_COUNT = 60;

let phone: TestPhone;
let intactBytes: Uint8Array;

beforeEach(async () => {
  phone = await TestPhone.createOnboarded({ doneDayCount: DONE_DAY_COUNT, apps: createApps(3) });
  intactBytes = phone.database.exportBytes();
});

function getErrorKinds(): string[] {
  return phone.selectState(selectErrors).map(({ kind }) => kind);
}

/** Pages count from 1. */
function zeroPage(pageNumber: number): Uint8Array {
  const endOffset = pageNumber * PAGE_BYTE_COUNT;
  return intactBytes.slice().fill(0, endOffset - PAGE_BYTE_COUNT, endOffset);
}

async function zeroRootPage(tableName: string): Promise<Uint8Array> {
  const sql = 'SELECT rootpage FROM sqlite_schema WHERE name = ?';
  const { rootpage } = await phone.database.getFirstAsync(sql, [tableName]);
  return zeroPage(rootpage);
}

async function relaunchWithFile(bytes: Uint8Array): Promise<void> {
  phone.database = await openSqlJsDatabase(bytes);
  await phone.relaunchApp();
}

test.each([
  ['any one page zeroed', zeroPage],
  [
    'a cut inside any page',
    (pageNumber) => intactBytes.slice(0, pageNumber * PAGE_BYTE_COUNT - 60),
  ],
])('after the recovery of a file with %s, reading is saved again', async (_name, damageFile) => {
  for (let pageNumber = 1; pageNumber <= intactBytes.length / PAGE_BYTE_COUNT; pageNumber++) {
    phone.clock.setEpochMs(getPrayerMs(MONDAY, 'dhuhr'));
    await relaunchWithFile(damageFile(pageNumber));
    await phone.dispatchAction(recoverDatabase());
    await phone.advanceTo(getPrayerMs(MONDAY, 'asr'));
    await phone.playAudio(3);
    await phone.advanceTime(5000);
    await phone.relaunchApp();

    const { readMs } = await phone.getStoredWindow(`${MONDAY}:asr`);
    expect({ pageNumber, errors: getErrorKinds(), readMs }).toEqual({
      pageNumber,
      errors: [],
      readMs: 3000,
    });
  }
});

test('damaged JSON costs only its own table', async () => {
  phone.killApp();
  await phone.database.execAsync("UPDATE summary SET archived_streak = '{'");
  await phone.launchApp();

  await phone.dispatchAction(recoverDatabase());

  expect(phone.selectState(selectStreak).current).toBe(DONE_DAY_COUNT);
});

test('a file truncated to half keeps its blocked apps', async () => {
  await relaunchWithFile(intactBytes.slice(0, intactBytes.length / 2));
  expect(getErrorKinds()).toEqual(['dataUnreadable']);

  await phone.dispatchAction(recoverDatabase());

  expect(getErrorKinds()).toEqual(['dataRecovered']);
  expect(phone.selectState(selectBlockedApps)).toHaveLength(3);
});

test.each(['rules', 'summary', 'badges'])(
  'damage to the %s table costs neither the streak nor the next lock',
  async (tableName) => {
    await relaunchWithFile(await zeroRootPage(tableName));

    await phone.dispatchAction(recoverDatabase());

    expect(phone.selectState(selectStreak).current).toBe(DONE_DAY_COUNT);
    await phone.advanceTo(getPrayerMs(MONDAY, 'asr'));
    expect(phone.getBlockScreen()).toBe('Asr: 5 minutes left to read');
  },
);

test('the rows on both sides of a damaged page are carried over', async () => {
  const datesSql = 'SELECT min(date) AS first, max(date) AS last FROM prayer_windows';
  const expectedDates = await phone.database.getFirstAsync(datesSql, []);
  const middleOffset = Buffer.from(intactBytes).lastIndexOf('2027-02-10dhuhr');
  await relaunchWithFile(zeroPage(Math.ceil(middleOffset / PAGE_BYTE_COUNT)));

  await phone.dispatchAction(recoverDatabase());

  expect(await phone.database.getFirstAsync(datesSql, [])).toEqual(expectedDates);
});

test('an unlock that a damaged file refused is saved by the recovery', async () => {
  const error = new Error('database disk image is malformed');
  jest.spyOn(phone.database, 'runAsync').mockRejectedValue(error);
  await phone.playAudio(300);
  expect(getErrorKinds()).toEqual(['dataDamaged']);

  await phone.dispatchAction(recoverDatabase());
  await phone.relaunchApp();

  expect(phone.getBlockScreen()).toBeNull();
});
