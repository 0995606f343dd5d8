// The user database's schema, as numbered migrations.
import type { Database } from '../sqlite/database';
import { runTransaction } from '../sqlite/transaction';
import { NewerFormatError } from './storageErrors';

/** A released migration is never edited. `PRAGMA user_version` holds the last one applied. */
const MIGRATIONS = [
  {
    version: 1,
    sql: `
      CREATE TABLE blocked_apps (
        id TEXT PRIMARY KEY NOT NULL,
        token TEXT NOT NULL,
        label TEXT NOT NULL,
        added_at_ms INTEGER NOT NULL
      );
      CREATE TABLE prayer_days (
        date TEXT PRIMARY KEY NOT NULL,
        midnight_ms INTEGER NOT NULL,
        end_ms INTEGER NOT NULL
      ) WITHOUT ROWID;
      CREATE TABLE prayer_windows (
        date TEXT NOT NULL,
        prayer TEXT NOT NULL,
        start_ms INTEGER NOT NULL,
        end_ms INTEGER NOT NULL,
        is_enabled INTEGER NOT NULL,
        read_ms INTEGER NOT NULL,
        met_at_ms INTEGER,
        PRIMARY KEY (date, prayer)
      ) WITHOUT ROWID;
      CREATE TABLE rules (
        id TEXT PRIMARY KEY NOT NULL,
        goal TEXT NOT NULL,
        app_ids TEXT NOT NULL,
        schedule TEXT NOT NULL,
        days TEXT NOT NULL,
        start_minute INTEGER
      );
      CREATE TABLE rule_occurrences (
        id TEXT PRIMARY KEY NOT NULL,
        rule_id TEXT NOT NULL,
        date TEXT,
        start_ms INTEGER NOT NULL,
        end_ms INTEGER,
        read_ms INTEGER NOT NULL,
        ayahs TEXT NOT NULL,
        met_at_ms INTEGER
      );
      CREATE INDEX rule_occurrences_by_date ON rule_occurrences (date);
      CREATE TABLE reading_sessions (
        id TEXT PRIMARY KEY NOT NULL,
        window_id TEXT,
        mode TEXT NOT NULL,
        started_at_ms INTEGER NOT NULL,
        read_ms INTEGER NOT NULL,
        ayahs_read TEXT NOT NULL
      );
      CREATE TABLE badges (
        id TEXT PRIMARY KEY NOT NULL,
        earned_at_ms INTEGER NOT NULL
      );
      CREATE TABLE summary (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        settings_key TEXT,
        activated_at_ms INTEGER,
        archived_before_date TEXT NOT NULL,
        archived_streak TEXT NOT NULL,
        met_rule_count INTEGER NOT NULL,
        are_tokens_voided INTEGER NOT NULL,
        offset_time_zone TEXT,
        accepted_offset_minutes INTEGER NOT NULL
      );`,
  },
  {
    version: 2,
    sql: `
      ALTER TABLE prayer_windows ADD COLUMN is_paused INTEGER NOT NULL DEFAULT 0;
      ALTER TABLE prayer_windows ADD COLUMN has_locked INTEGER NOT NULL DEFAULT 0;
      ALTER TABLE prayer_windows ADD COLUMN is_excused INTEGER NOT NULL DEFAULT 0;
      ALTER TABLE summary ADD COLUMN scheduled_at_ms INTEGER;
      ALTER TABLE summary ADD COLUMN clock_jump TEXT NOT NULL DEFAULT 'null';
      ALTER TABLE summary ADD COLUMN restored_at_ms INTEGER;
      ALTER TABLE summary ADD COLUMN pause_ended_at_ms INTEGER;
      ALTER TABLE summary ADD COLUMN kahf_read_times_ms TEXT NOT NULL DEFAULT '{}';`,
  },
];

/** Applies each pending migration atomically. Leaves a newer database untouched and rejects. */
export async function migrateDatabase(database: Database): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerFormatError(storedVersion, MIGRATIONS.length);
  }

  for (const { version, sql } of MIGRATIONS.slice(storedVersion)) {
    await runTransaction(database, () =>
      database.execAsync(`${sql} PRAGMA user_version = ${version};`),
    );
  }
}
