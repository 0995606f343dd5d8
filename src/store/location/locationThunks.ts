// Changes the location, and how its prayer times are calculated.
import { getDistanceKm } from '../../places/distance';
import { isKnownTimeZone } from '../../prayer/calendar';
import { listCountryMethods } from '../../prayer/methods';
import type { Location, MethodChoice, Prayer } from '../../prayer/types';
import type { AppThunk } from '../createAppStore';
import { updatePreferences } from '../preferences/preferencesSlice';

/** After a longer move, the adjustments belong to a mosque that is no longer the user's. */
const MAX_SAME_MOSQUE_DISTANCE_KM = 50;

/** Saves the location, and makes its country's suggested calculation pending. */
export function chooseLocation({
  lat,
  lng,
  city,
  countryCode,
  timeZone,
}: Location): AppThunk<{ areAdjustmentsCleared: boolean }> {
  return (dispatch, getState, { clock }) => {
    // An older device may not know a renamed zone, such as Europe/Kyiv.
    const knownTimeZone = isKnownTimeZone(timeZone) ? timeZone : clock.getTimeZone();
    const location = { lat, lng, city, countryCode, timeZone: knownTimeZone };

    const { location: previousLocation, calculation } = getState().preferences;
    const { adjustmentMinutes = {}, ...methodChoice } = calculation;
    const areAdjustmentsCleared =
      previousLocation !== null &&
      getDistanceKm(previousLocation, location) > MAX_SAME_MOSQUE_DISTANCE_KM &&
      Object.values(adjustmentMinutes).some((minutes) => minutes !== 0);
    // A country with no method suggests the default on arrival, in place of the last country's.
    const isSuggestionPending =
      listCountryMethods(countryCode).length > 0 || countryCode !== previousLocation?.countryCode;

    dispatch(
      updatePreferences({
        location,
        calculation: areAdjustmentsCleared ? methodChoice : calculation,
        isSuggestionPending,
      }),
    );
    return { areAdjustmentsCleared };
  };
}

/** Any choice also answers a pending suggestion. */
export function chooseMethod({ method, asrSchool }: MethodChoice): AppThunk {
  return (dispatch, getState) => {
    const calculation = { ...getState().preferences.calculation, method, asrSchool };
    dispatch(updatePreferences({ calculation, isSuggestionPending: false }));
  };
}

export function setAdjustment(prayer: Prayer, minutes: number): AppThunk {
  return (dispatch, getState) => {
    const { calculation } = getState().preferences;
    const adjustmentMinutes = { ...calculation.adjustmentMinutes, [prayer]: minutes };
    dispatch(updatePreferences({ calculation: { ...calculation, adjustmentMinutes } }));
  };
}
