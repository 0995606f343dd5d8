// Compares each country's suggested method with its authority's published timetable.
import { readdirSync } from 'node:fs';

import {
  describeWithSharedData,
  getSharedPath,
  readSharedJson,
} from '../../test/support/sharedData';
import { convertWallTimeToEpochMs } from './calendar';
import { methodForCountry } from './methods';
import { prayerTimesOn } from './prayerTimes';
import { type Place, type Prayer, PRAYERS } from './types';

interface Timetable extends Omit<Place, 'method'> {
  place: string;
  country: string;
  toleranceMinutes: number;
  days: Record<Prayer | 'date', string>[];
}

function findMismatches(timetable: Timetable): string[] {
  const place = { ...timetable, method: methodForCountry(timetable.country) };
  return timetable.days.flatMap((row) =>
    PRAYERS.flatMap((prayer) => {
      const minuteOfDay = Number(row[prayer].slice(0, 2)) * 60 + Number(row[prayer].slice(3));
      const expectedMs = convertWallTimeToEpochMs(row.date, minuteOfDay, place.timeZone);
      const errorMinutes = (prayerTimesOn(row.date, place)[prayer] - expectedMs) / 60_000;
      if (Math.abs(errorMinutes) <= timetable.toleranceMinutes) return [];
      return [`${timetable.place} ${row.date} ${prayer}: off by ${errorMinutes} minutes`];
    }),
  );
}

describeWithSharedData('published timetables', () => {
  test('every row matches within the tolerance of its file', () => {
    const timetables = readdirSync(getSharedPath('prayer/timetables')).map((fileName) =>
      readSharedJson<Timetable>(`prayer/timetables/${fileName}`),
    );
    expect(timetables).not.toHaveLength(0);
    expect(timetables.flatMap(findMismatches)).toEqual([]);
  });
});
