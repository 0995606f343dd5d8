// Writes the difference between two versions of the lock data.
import { listWindows } from '../lock/schedule/windows';
import type { LockData, LockDay, LockSummary, ReadingSession } from '../lock/types';
import type { Database } from '../sqlite/database';
import { runTransaction } from '../sqlite/transaction';
import { type SqlRow, upsertRows } from '../sqlite/upsertRows';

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

async function saveDays(database: Database, days: LockDay[]): Promise<void> {
  const windowRows = days.flatMap(listWindows).map((window) => ({
    date: window.date,
    prayer: window.prayer,
    start_ms: window.startMs,
    end_ms: window.endMs,
    is_enabled: Number(window.isEnabled),
    is_paused: Number(window.isPaused),
    has_locked: Number(window.hasLocked),
    is_excused: Number(window.isExcused),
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
    scheduled_at_ms: summary.scheduledAtMs,
    clock_jump: JSON.stringify(summary.clockJump),
    activated_at_ms: summary.activatedAtMs,
    restored_at_ms: summary.restoredAtMs,
    pause_ended_at_ms: summary.pauseEndedAtMs,
    kahf_read_times_ms: JSON.stringify(summary.kahfReadTimesMs),
    archived_before_date: summary.archivedBeforeDate,
    archived_streak: JSON.stringify(summary.archivedStreak),
    met_rule_count: summary.metRuleCount,
    are_tokens_voided: Number(summary.areTokensVoided),
    offset_time_zone: summary.offsetTimeZone,
    accepted_offset_minutes: summary.acceptedOffsetMinutes,
  };
  return upsertRows(database, 'summary', [row]);
}

function saveAllTables(database: Database, saved: LockData, data: LockData): Promise<void> {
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
    await saveRecords(database, 'badges', [saved.badges, data.badges], (badge) => ({
      id: badge.id,
      earned_at_ms: badge.earnedAtMs,
    }));
    // Always written: `archiveHistory` moves the archive boundary without storing it.
    await saveSummary(database, data.summary);
  });
}

/**
 * Saves all but the sessions in one transaction. `saved` is the version last loaded or saved, and
 * calls must not overlap. Before it rejects it tries to save the windows alone, so that a damaged
 * page in another table does not lose an unlock.
 */
export async function saveLockData(
  database: Database,
  saved: LockData,
  data: LockData,
): Promise<void> {
  try {
    await saveAllTables(database, saved, data);
  } catch (error) {
    await runTransaction(database, () =>
      saveDays(database, findChangedRecords(saved.days, data.days)),
    );
    throw error;
  }
}

/** Sessions are a log that no lock depends on, so they are written outside its transaction. */
export function saveSessions(
  database: Database,
  saved: ReadingSession[],
  sessions: ReadingSession[],
): Promise<void> {
  const rows = findChangedRecords(saved, sessions).map((session) => ({
    id: session.id,
    window_id: session.windowId,
    mode: session.mode,
    started_at_ms: session.startedAtMs,
    read_ms: session.readMs,
    ayahs_read: JSON.stringify(session.ayahsRead),
  }));
  return upsertRows(database, 'reading_sessions', rows);
}
