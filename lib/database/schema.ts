import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { UNIT_SYSTEMS } from '../units/unit-preferences';

export const JOB_STATUSES = ['quoted', 'active', 'done', 'archived'] as const;
export const CONTENT_TABLE_NAMES = ['clients', 'jobs', 'calculations', 'time_entries'] as const;
export const SYNC_TABLE_NAMES = [...CONTENT_TABLE_NAMES, 'conflicts'] as const;

export type JsonObject = Record<string, unknown>;

/** Timestamps are `toISOString` text, so they sort chronologically. */
const syncColumns = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
  deletedAt: text('deleted_at'),
};

/** A query uses an index with this condition only if it filters on `isNull(deletedAt)`. */
const isLive = sql`deleted_at is null`;

// Synced tables have no foreign keys, because a row can be pulled before the row that it references.

export const clients = sqliteTable(
  'clients',
  {
    ...syncColumns,
    name: text('name').notNull(),
    phone: text('phone'),
    email: text('email'),
    /** Local only: `foldSearchText` of the name. */
    searchText: text('search_text').notNull(),
  },
  (table) => [index('clients_by_name').on(table.searchText, table.id).where(isLive)],
);

export const jobs = sqliteTable(
  'jobs',
  {
    ...syncColumns,
    clientId: text('client_id'),
    name: text('name').notNull(),
    siteAddress: text('site_address'),
    status: text('status', { enum: JOB_STATUSES }).notNull(),
    /** Local only: `foldSearchText` of the name and site address. */
    searchText: text('search_text').notNull(),
    notes: text('notes').notNull(),
  },
  (table) => [
    index('jobs_by_update').on(table.updatedAt, table.id).where(isLive),
    index('jobs_by_status').on(table.status, table.updatedAt, table.id).where(isLive),
    index('jobs_current')
      .on(table.updatedAt, table.id)
      .where(sql`${isLive} and status <> 'archived'`),
    index('jobs_by_client').on(table.clientId, table.updatedAt, table.id).where(isLive),
  ],
);

export const calculations = sqliteTable(
  'calculations',
  {
    ...syncColumns,
    jobId: text('job_id'),
    /** An open string, so that the kinds of a newer app version sync untouched. */
    kind: text('kind').notNull(),
    title: text('title').notNull(),
    unitsAtSave: text('units_at_save', { enum: UNIT_SYSTEMS }).notNull(),
    createdAt: text('created_at').notNull(),
    inputs: text('inputs', { mode: 'json' }).$type<JsonObject>().notNull(),
    results: text('results', { mode: 'json' }).$type<JsonObject>().notNull(),
  },
  (table) => [index('calculations_by_job').on(table.jobId, table.createdAt).where(isLive)],
);

export const timeEntries = sqliteTable(
  'time_entries',
  {
    ...syncColumns,
    jobId: text('job_id').notNull(),
    /** The local start date, as `yyyy-MM-dd`. */
    date: text('date').notNull(),
    startAt: text('start_at'),
    endAt: text('end_at'),
    minutes: integer('minutes').notNull(),
    breakMinutes: integer('break_minutes').notNull(),
    task: text('task').notNull(),
    running: integer('running', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('time_entries_by_job').on(table.jobId, table.date, table.minutes).where(isLive),
    index('time_entries_by_date').on(table.date, table.startAt).where(isLive),
    index('time_entries_without_minutes')
      .on(table.date)
      .where(sql`${isLive} and minutes = 0`),
    index('time_entries_running')
      .on(table.startAt)
      .where(sql`running = 1`),
  ],
);

/** Values that the server's merge replaced or hid. */
export const conflicts = sqliteTable(
  'conflicts',
  {
    ...syncColumns,
    table: text('table_name', { enum: CONTENT_TABLE_NAMES }).notNull(),
    rowId: text('row_id').notNull(),
    jobId: text('job_id'),
    reason: text('reason', { enum: ['overwritten', 'deleted'] }).notNull(),
    losingValues: text('losing_values', { mode: 'json' }).$type<JsonObject>().notNull(),
  },
  (table) => [index('conflicts_by_job').on(table.jobId).where(isLive)],
);

/** Mutations that the server has not accepted. `payload` and `baseValues` are immutable. */
export const outbox = sqliteTable(
  'outbox',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    mutationId: text('mutation_id').notNull().unique(),
    table: text('table_name', { enum: SYNC_TABLE_NAMES }).notNull(),
    rowId: text('row_id').notNull(),
    op: text('op', { enum: ['upsert', 'delete'] }).notNull(),
    attempts: integer('attempts').notNull().default(0),
    lastError: text('last_error'),
    /** Set when the server rejected the mutation; it is then not pushed until it is retried. */
    failedAt: text('failed_at'),
    /** Each changed field's value before the edit; null when every field counts as changed. */
    baseValues: text('base_values', { mode: 'json' }).$type<JsonObject>(),
    /** The whole row after the edit. */
    payload: text('payload', { mode: 'json' }).$type<JsonObject>().notNull(),
  },
  (table) => [index('outbox_by_row').on(table.rowId)],
);

/** At most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  cursor: integer('cursor').notNull().default(0),
  lastHeadVersion: integer('last_head_version').notNull().default(0),
  lastSyncedAt: text('last_synced_at'),
});
