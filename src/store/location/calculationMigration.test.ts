import { parseStoredSlice } from '../../storage/sliceFormat';
import { PREFERENCES_FORMAT } from '../preferences/preferencesFormat';

const FORMAT_1_METHOD_IDS = `MuslimWorldLeague UmmAlQura Egyptian Karachi NorthAmerica
  MoonsightingCommittee Algeria Dubai France Indonesia Kuwait Malaysia Morocco Qatar Russia
  Singapore Tehran Tunisia Turkey`.split(/\s+/);

async function openCalculation(calculation: unknown, version = 1) {
  const storedState = { calculation, _persist: { version, rehydrated: true } };
  return (await parseStoredSlice(storedState, PREFERENCES_FORMAT)).state.calculation;
}

test.each(FORMAT_1_METHOD_IDS)('the stored method %s opens', async (method) => {
  const calculation = { method, asrSchool: 'hanafi', adjustmentMinutes: { fajr: -3 } };

  expect(await openCalculation(calculation)).toEqual(calculation);
});

test.each([
  ['loses the margin that its method gained', 1, { dhuhr: 10 }, { dhuhr: 3 }],
  ['of 0 stays 0', 1, { dhuhr: 0 }, { dhuhr: 0 }],
  ['stays within the limit', 1, { dhuhr: -58 }, { dhuhr: -60 }],
  ['in format 2 is unchanged', 2, { dhuhr: 10 }, { dhuhr: 10 }],
])('a stored adjustment %s', async (_name, version, adjustmentMinutes, expectedMinutes) => {
  const calculation = { method: 'Tunisia', asrSchool: 'standard', adjustmentMinutes };

  expect((await openCalculation(calculation, version)).adjustmentMinutes).toEqual(expectedMinutes);
});

test('an invalid stored calculation is dropped', async () => {
  expect(await openCalculation({ method: 'Tunisia', adjustmentMinutes: 7 })).toBeUndefined();
});
