// Reads the lock data. Every query is bounded by a date index, so history adds no cost.
import { extendStreak, getDayResults } from '../lock/progress/streak';
import { INITIAL_SUMMARY } from '../lock/records';
import { getArchiveBoundary } from '../lock/schedule/archive';
import { formatWindowId } from '../lock/schedule/windows';
import type {
  BlockedApp,
  EarnedBadge,
  LockData,
  LockDay,
  LockSummary,
  PrayerWindow,
  Rule,
  RuleOccurrence,
} from '../lock/types';
import { type CalendarDate, mapPrayers } from '../prayer/types';
import type { Database } from '../sqlite/database';

const MAX_DATE = '9999-12-31';

/** A record as SQLite returns it: booleans are 0 or 1, and arrays and objects are JSON text. */
type Row<Item> = {
  [Key in keyof Item]: Item[Key] extends boolean
    ? number
    : Item[Key] extends object
      ? string
      : Item[Key];
};

async function loadSummary(database: Database): Promise<LockSummary> {
  const row = await database.getFirstAsync<Row<LockSummary>>(
    `SELECT settings_key AS settingsKey, activated_at_ms AS activatedAtMs,
       archived_before_date AS archivedBeforeDate, archived_streak AS archivedStreak,
       met_rule_count AS metRuleCount, are_tokens_voided AS areTokensVoided,
       offset_time_zone AS offsetTimeZone, accepted_offset_minutes AS acceptedOffsetMinutes
     FROM summary`,
    [],
  );
  if (!row) return INITIAL_SUMMARY;
  const archivedStreak = JSON.parse(row.archivedStreak);
  return { ...row, archivedStreak, areTokensVoided: row.areTokensVoided === 1 };
}

/** The stored days from `firstDate` to `lastDate`, inclusive. */
export async function loadDays(
  database: Database,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Promise<LockDay[]> {
  const dayRows = await database.getAllAsync<Omit<LockDay, 'windows'>>(
    `SELECT date, midnight_ms AS midnightMs, end_ms AS endMs
     FROM prayer_days WHERE date BETWEEN ? AND ? ORDER BY date`,
    [firstDate, lastDate],
  );
  const windowRows = await database.getAllAsync<Row<Omit<PrayerWindow, 'id'>>>(
    `SELECT date, prayer, start_ms AS startMs, end_ms AS endMs, is_enabled AS isEnabled,
       read_ms AS readMs, met_at_ms AS metAtMs
     FROM prayer_windows WHERE date BETWEEN ? AND ?`,
    [firstDate, lastDate],
  );
  const rowsById = new Map(windowRows.map((row) => [formatWindowId(row.date, row.prayer), row]));

  return dayRows.map((dayRow) => ({
    ...dayRow,
    windows: mapPrayers((prayer) => {
      const id = formatWindowId(dayRow.date, prayer);
      const row = rowsById.get(id);
      if (!row) throw new Error(`prayer_windows has no row for window ${id}.`);
      return { id, ...row, isEnabled: row.isEnabled === 1 };
    }),
  }));
}

async function loadRules(database: Database): Promise<Rule[]> {
  const rows = await database.getAllAsync<Row<Omit<Rule, 'isSystem'>>>(
    `SELECT id, goal, app_ids AS appIds, schedule, days, start_minute AS startMinute
     FROM rules ORDER BY rowid`,
    [],
  );
  return rows.map((row) => ({
    ...row,
    isSystem: false,
    goal: JSON.parse(row.goal),
    appIds: JSON.parse(row.appIds),
    days: JSON.parse(row.days),
  }));
}

async function loadOccurrences(
  database: Database,
  firstDate: CalendarDate,
): Promise<RuleOccurrence[]> {
  const selectSql = `
    SELECT id, rule_id AS ruleId, date, start_ms AS startMs, end_ms AS endMs, read_ms AS readMs,
      ayahs, met_at_ms AS metAtMs
    FROM rule_occurrences`;
  // With OR in place of UNION ALL, the query planner can choose a full table scan.
  const rows = await database.getAllAsync<Row<RuleOccurrence>>(
    `${selectSql} WHERE date IS NULL UNION ALL ${selectSql} WHERE date >= ?`,
    [firstDate],
  );
  return rows.map((row) => ({ ...row, ayahs: JSON.parse(row.ayahs) }));
}

/**
 * Loads the days around and after `nowMs`, and folds the earlier ones into the archived streak. If
 * the clock was moved back into the archive, that streak is recomputed from the first stored day.
 */
export async function loadLockData(database: Database, nowMs: number): Promise<LockData> {
  const firstDate = getArchiveBoundary(nowMs);
  const summary = await loadSummary(database);
  const archive = summary.archivedBeforeDate <= firstDate ? summary : INITIAL_SUMMARY;
  const [days, apps, rules, occurrences, badges] = await Promise.all([
    loadDays(database, archive.archivedBeforeDate, MAX_DATE),
    database.getAllAsync<BlockedApp>(
      'SELECT id, token, label, added_at_ms AS addedAtMs FROM blocked_apps ORDER BY rowid',
      [],
    ),
    loadRules(database),
    loadOccurrences(database, firstDate),
    database.getAllAsync<EarnedBadge>('SELECT id, earned_at_ms AS earnedAtMs FROM badges', []),
  ]);

  const earlierDays = days.filter(({ date }) => date < firstDate);
  const archivedStreak = extendStreak(archive.archivedStreak, getDayResults(earlierDays, Infinity));
  return {
    apps,
    days: days.slice(earlierDays.length),
    rules,
    occurrences,
    sessions: [],
    badges,
    summary: { ...summary, archivedBeforeDate: firstDate, archivedStreak },
  };
}
