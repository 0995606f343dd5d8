// Reads the lock data. Every query is bounded by a date index, so history adds no cost.
import { replaceApps } from '../lock/apps';
import { INITIAL_SUMMARY } from '../lock/records';
import { archiveHistory, getArchiveBoundary } from '../lock/schedule/archive';
import { createWindow } from '../lock/schedule/lockDay';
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
    : NonNullable<Item[Key]> extends object
      ? string
      : Item[Key];
};

async function loadSummary(database: Database): Promise<LockSummary> {
  const row = await database.getFirstAsync<Row<LockSummary>>(
    `SELECT settings_key AS settingsKey, scheduled_at_ms AS scheduledAtMs, clock_jump AS clockJump,
       activated_at_ms AS activatedAtMs, restored_at_ms AS restoredAtMs,
       pause_ended_at_ms AS pauseEndedAtMs, kahf_read_times_ms AS kahfReadTimesMs,
       archived_before_date AS archivedBeforeDate, archived_streak AS archivedStreak,
       met_rule_count AS metRuleCount, are_tokens_voided AS areTokensVoided,
       offset_time_zone AS offsetTimeZone, accepted_offset_minutes AS acceptedOffsetMinutes
     FROM summary`,
    [],
  );
  if (!row) return INITIAL_SUMMARY;
  return {
    ...row,
    clockJump: JSON.parse(row.clockJump),
    kahfReadTimesMs: JSON.parse(row.kahfReadTimesMs),
    archivedStreak: JSON.parse(row.archivedStreak),
    areTokensVoided: row.areTokensVoided === 1,
  };
}

function parseWindow(row: Row<Omit<PrayerWindow, 'id'>>): PrayerWindow {
  return {
    ...row,
    id: formatWindowId(row.date, row.prayer),
    isEnabled: row.isEnabled === 1,
    isPaused: row.isPaused === 1,
    hasLocked: row.hasLocked === 1,
    isExcused: row.isExcused === 1,
  };
}

/**
 * The dates from `firstDate` to `lastDate`, inclusive, that have a stored window. A recovered
 * database can lack rows: a lost window is loaded as skipped, and a lost day ends with its windows.
 */
export async function loadDays(
  database: Database,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Promise<LockDay[]> {
  const dayRows = await database.getAllAsync<Omit<LockDay, 'windows'>>(
    `SELECT date, midnight_ms AS midnightMs, end_ms AS endMs
     FROM prayer_days WHERE date BETWEEN ? AND ?`,
    [firstDate, lastDate],
  );
  const windowRows = await database.getAllAsync<Row<Omit<PrayerWindow, 'id'>>>(
    `SELECT date, prayer, start_ms AS startMs, end_ms AS endMs, is_enabled AS isEnabled,
       is_paused AS isPaused, has_locked AS hasLocked, is_excused AS isExcused,
       read_ms AS readMs, met_at_ms AS metAtMs
     FROM prayer_windows WHERE date BETWEEN ? AND ? ORDER BY date, end_ms`,
    [firstDate, lastDate],
  );
  const dayRowsByDate = new Map(dayRows.map((row) => [row.date, row]));
  const windowsById = new Map(windowRows.map(parseWindow).map((window) => [window.id, window]));
  const lastEndsByDate = new Map(windowRows.map(({ date, endMs }) => [date, endMs]));

  return [...lastEndsByDate].map(([date, endMs]) => ({
    ...(dayRowsByDate.get(date) ?? { date, midnightMs: endMs, endMs }),
    windows: mapPrayers(
      (prayer) =>
        windowsById.get(formatWindowId(date, prayer)) ??
        createWindow({ date, prayer, startMs: endMs, endMs, isEnabled: false }),
    ),
  }));
}

/** The stored days of `month`, formatted `YYYY-MM`, after the last stored day that precedes it. */
export async function loadMonthDays(database: Database, month: string): Promise<LockDay[]> {
  const previousDay = await database.getFirstAsync<{ date: CalendarDate | null }>(
    'SELECT max(date) AS date FROM prayer_days WHERE date < ?',
    [`${month}-01`],
  );
  return loadDays(database, previousDay?.date ?? `${month}-01`, `${month}-31`);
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
 * Loads the days that are not archived. If the clock was moved back into the archive, the archived
 * streak is recomputed from the first stored day.
 */
export async function loadLockData(database: Database, nowMs: number): Promise<LockData> {
  const storedSummary = await loadSummary(database);
  const isArchiveValid = storedSummary.archivedBeforeDate <= getArchiveBoundary(nowMs);
  const { archivedBeforeDate, archivedStreak } = isArchiveValid ? storedSummary : INITIAL_SUMMARY;
  const [days, apps, rules, occurrences, badges] = await Promise.all([
    loadDays(database, archivedBeforeDate, MAX_DATE),
    database.getAllAsync<BlockedApp>(
      'SELECT id, token, label, added_at_ms AS addedAtMs FROM blocked_apps ORDER BY rowid',
      [],
    ),
    loadRules(database),
    loadOccurrences(database, archivedBeforeDate),
    database.getAllAsync<EarnedBadge>('SELECT id, earned_at_ms AS earnedAtMs FROM badges', []),
  ]);

  const summary = { ...storedSummary, archivedBeforeDate, archivedStreak };
  const data = { apps, days, rules, occurrences, sessions: [], badges, summary };
  // In a recovered database, a rule can refer to an app whose row was lost.
  return archiveHistory(replaceApps(data, apps), nowMs);
}
