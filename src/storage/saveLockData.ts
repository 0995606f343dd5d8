// Writes the difference between two versions of the lock data in one transaction.
import { listWindows } from '../lock/schedule/windows';
import type { LockData, LockDay, LockSummary } from '../lock/types';
import type { Database, SqlValue } from '../sqlite/database';
import { runTransaction } from '../sqlite/transaction';

type SqlRow = Record<string, SqlValue>;

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/** An upsert keeps the rowid, which orders apps and rules by creation. */
async function upsertRows(database: Database, table: string, rows: SqlRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join();

  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    await database.runAsync(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

/** Records are immutable, so a new reference is a new or changed record. */
function findChangedRecords<Item>(saved: Item[], current: Item[]): Item[] {
  const savedRecords = new Set(saved);
  return current.filter((record) => !savedRecords.has(record));
}

async function saveRecords<Item extends { id: string }>(
  database: Database,
  table: string,
  [saved, current]: [Item[], Item[]],
  createRow: (record: Item) => SqlRow,
): Promise<void> {
  if (saved === current) return;
  const currentIds = new Set(current.map(({ id }) => id));
  for (const { id } of saved.filter((record) => !currentIds.has(record.id))) {
    await database.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
  }
  await upsertRows(database, table, findChangedRecords(saved, current).map(createRow));
}

/** Writes the windows first, so that a concurrent `loadDays` never finds a day without them. */
async function saveDays(database: Database, days: LockDay[]): Promise<void> {
  const windowRows = days.flatMap(listWindows).map((window) => ({
    date: window.date,
    prayer: window.prayer,
    start_ms: window.startMs,
    end_ms: window.endMs,
    is_enabled: Number(window.isEnabled),
    read_ms: window.readMs,
    met_at_ms: window.metAtMs,
  }));
  const dayRows = days.map((day) => ({
    date: day.date,
    midnight_ms: day.midnightMs,
    end_ms: day.endMs,
  }));
  await upsertRows(database, 'prayer_windows', windowRows);
  await upsertRows(database, 'prayer_days', dayRows);
}

function saveSummary(database: Database, summary: LockSummary): Promise<void> {
  const row = {
    id: 1,
    settings_key: summary.settingsKey,
    activated_at_ms: summary.activatedAtMs,
    archived_before_date: summary.archivedBeforeDate,
    archived_streak: JSON.stringify(summary.archivedStreak),
    met_rule_count: summary.metRuleCount,
    are_tokens_voided: Number(summary.areTokensVoided),
    offset_time_zone: summary.offsetTimeZone,
    accepted_offset_minutes: summary.acceptedOffsetMinutes,
  };
  return upsertRows(database, 'summary', [row]);
}

/** `saved` is the version last loaded or saved. Calls must not overlap. */
export function saveLockData(database: Database, saved: LockData, data: LockData): Promise<void> {
  return runTransaction(database, async () => {
    await saveDays(database, findChangedRecords(saved.days, data.days));
    await saveRecords(database, 'blocked_apps', [saved.apps, data.apps], (app) => ({
      id: app.id,
      token: app.token,
      label: app.label,
      added_at_ms: app.addedAtMs,
    }));
    await saveRecords(database, 'rules', [saved.rules, data.rules], (rule) => ({
      id: rule.id,
      goal: JSON.stringify(rule.goal),
      app_ids: JSON.stringify(rule.appIds),
      schedule: rule.schedule,
      days: JSON.stringify(rule.days),
      start_minute: rule.startMinute,
    }));
    await saveRecords(
      database,
      'rule_occurrences',
      [saved.occurrences, data.occurrences],
      (occurrence) => ({
        id: occurrence.id,
        rule_id: occurrence.ruleId,
        date: occurrence.date,
        start_ms: occurrence.startMs,
        end_ms: occurrence.endMs,
        read_ms: occurrence.readMs,
        ayahs: JSON.stringify(occurrence.ayahs),
        met_at_ms: occurrence.metAtMs,
      }),
    );
    await saveRecords(database, 'reading_sessions', [saved.sessions, data.sessions], (session) => ({
      id: session.id,
      window_id: session.windowId,
      mode: session.mode,
      started_at_ms: session.startedAtMs,
      read_ms: session.readMs,
      ayahs_read: JSON.stringify(session.ayahsRead),
    }));
    await saveRecords(database, 'badges', [saved.badges, data.badges], (badge) => ({
      id: badge.id,
      earned_at_ms: badge.earnedAtMs,
    }));
    // Always written: `loadLockData` moves the archive boundary without storing it.
    await saveSummary(database, data.summary);
  });
}
