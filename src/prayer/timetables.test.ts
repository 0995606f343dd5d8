// Compares each country's suggested settings with its authority's published timetable.
import { readdirSync } from 'node:fs';

import {
  describeWithSharedData,
  getSharedPath,
  readSharedJson,
} from '../../test/support/sharedData';
import { convertWallTimeToEpochMs } from './calendar';
import { getSuggestedCalculation } from './methods';
import { prayerTimesOn } from './prayerTimes';
import { type Location, type Prayer, PRAYERS } from './types';

interface Timetable extends Pick<Location, 'lat' | 'lng' | 'timeZone'> {
  country: string;
  toleranceMinutes: number;
  days: Record<Prayer | 'date', string>[];
}

/** This table prints the Hanafi Asr, which is not the suggestion for the United Kingdom. */
const HANAFI_TIMETABLE_PATH = 'prayer/timetables/london-moonsighting.json';

function findMismatches(filePath: string): string[] {
  const { lat, lng, timeZone, country, toleranceMinutes, days } =
    readSharedJson<Timetable>(filePath);
  const place = { lat, lng, timeZone, ...getSuggestedCalculation(country) };
  if (filePath === HANAFI_TIMETABLE_PATH) place.asrSchool = 'hanafi';

  return days.flatMap((row) =>
    PRAYERS.flatMap((prayer) => {
      const minuteOfDay = Number(row[prayer].slice(0, 2)) * 60 + Number(row[prayer].slice(3));
      const expectedMs = convertWallTimeToEpochMs(row.date, minuteOfDay, timeZone);
      const errorMinutes = (prayerTimesOn(row.date, place)[prayer] - expectedMs) / 60_000;
      if (Math.abs(errorMinutes) <= toleranceMinutes) return [];
      return [`${filePath} ${row.date} ${prayer}: off by ${errorMinutes} minutes`];
    }),
  );
}

describeWithSharedData('published timetables', () => {
  test.each(['prayer/timetables', 'prayer/national-timetables'])(
    'every row in %s matches within the tolerance of its file',
    (directory) => {
      const filePaths = readdirSync(getSharedPath(directory)).map((name) => `${directory}/${name}`);

      expect(filePaths).not.toHaveLength(0);
      expect(filePaths.flatMap(findMismatches)).toEqual([]);
    },
  );
});
