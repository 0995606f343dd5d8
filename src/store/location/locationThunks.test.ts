import { AUCKLAND, CAIRO, RIYADH } from '../../../test/support/lockFixtures';
import { TestPhone } from '../../../test/support/TestPhone';
import { KM_PER_DEGREE } from '../../places/distance';
import { selectPendingSuggestion } from './locationSelectors';
import { chooseLocation, chooseMethod, setAdjustment } from './locationThunks';

const UMM_AL_QURA = { method: 'UmmAlQura', asrSchool: 'standard' } as const;

let phone: TestPhone;

const getPreferences = () => phone.selectState((state) => state.preferences);

function moveNorth(distanceKm: number) {
  const lat = CAIRO.lat + distanceKm / KM_PER_DEGREE;
  return phone.dispatchAction(chooseLocation({ ...CAIRO, lat }));
}

beforeEach(async () => {
  phone = await TestPhone.createOnboarded();
});

test.each([
  [49, { asr: 5 }, false],
  [51, undefined, true],
])(
  'after a move of %i km the adjustments are %j',
  async (distanceKm, expectedMinutes, areAdjustmentsCleared) => {
    await phone.dispatchAction(setAdjustment('asr', 5));

    expect(await moveNorth(distanceKm)).toEqual({ areAdjustmentsCleared });
    expect(getPreferences().calculation.adjustmentMinutes).toEqual(expectedMinutes);
  },
);

test('a move reports no clearing when every adjustment is 0', async () => {
  await phone.dispatchAction(setAdjustment('asr', 0));

  expect(await moveNorth(500)).toEqual({ areAdjustmentsCleared: false });
});

test("a zone that the device does not know is replaced by the device's", async () => {
  await phone.dispatchAction(chooseLocation({ ...RIYADH, timeZone: 'Asia/Renamed' }));

  expect(getPreferences().location.timeZone).toBe(CAIRO.timeZone);
});

test('choosing a method keeps the adjustments', async () => {
  await phone.dispatchAction(setAdjustment('asr', 5));

  await phone.dispatchAction(chooseMethod(UMM_AL_QURA));

  expect(getPreferences().calculation).toEqual({ ...UMM_AL_QURA, adjustmentMinutes: { asr: 5 } });
});

describe('the suggestion', () => {
  test('is not applied by choosing the location', async () => {
    await phone.dispatchAction(chooseLocation(RIYADH));

    expect(getPreferences().calculation.method).toBe('MuslimWorldLeague');
  });

  test('stays pending after a relaunch', async () => {
    await phone.dispatchAction(chooseLocation(RIYADH));

    await phone.relaunchApp();

    expect(phone.selectState(selectPendingSuggestion)).toEqual(UMM_AL_QURA);
  });

  test('is not offered when it is already in use', async () => {
    await phone.dispatchAction(chooseMethod(UMM_AL_QURA));

    await phone.dispatchAction(chooseLocation(RIYADH));

    expect(phone.selectState(selectPendingSuggestion)).toBeNull();
  });

  test.each([
    [
      'is the default after a move to',
      RIYADH,
      { method: 'MuslimWorldLeague', asrSchool: 'standard' },
    ],
    ['is not offered after a move within', AUCKLAND, null],
  ])('%s a country with no method', async (_name, previousLocation, expectedSuggestion) => {
    await phone.dispatchAction(chooseLocation(previousLocation));
    await phone.dispatchAction(chooseMethod(UMM_AL_QURA));

    await phone.dispatchAction(chooseLocation({ ...AUCKLAND, lat: AUCKLAND.lat - 1 }));

    expect(phone.selectState(selectPendingSuggestion)).toEqual(expectedSuggestion);
  });
});
