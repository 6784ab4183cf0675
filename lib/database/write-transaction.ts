import { findDifferingFields, findUnseenFields, pickFields } from './field-groups';
import { normalizeJson } from './normalize-json';
import { appendEdit, appendMutations } from './outbox-store';
import { selectRows, upsertRows } from './row-store';
import {
  getConflictTarget,
  getSyncedFields,
  type RowByTable,
  type RowValues,
  type SyncRow,
  type SyncTableName,
} from './rows';
import type { JsonObject } from './schema';
import type { Queries, TransactionContext } from './transaction-context';

/** Each operation stores the row and its outbox entry, and returns the row as stored. */
export class WriteTransaction {
  /** For lib/sync. A write through it bypasses the outbox. */
  readonly context: TransactionContext;
  /** Reads that see this transaction's writes. */
  readonly queries: Queries;
  /** The time at which the transaction began. */
  readonly now: Date;

  constructor(context: TransactionContext) {
    this.context = context;
    this.queries = context.drizzle;
    this.now = context.now;
  }

  /** Also finds a deleted row. */
  async findRow<Table extends SyncTableName>(table: Table, id: string): Promise<RowByTable[Table] | null> {
    const [row] = await selectRows(this.queries, table, id);
    return (row as RowByTable[Table] | undefined) ?? null;
  }

  /** Assigns a new `id` and the timestamps, ignoring any that `values` carries. */
  async insert<Table extends SyncTableName>(
    table: Table,
    values: RowValues<Table>,
  ): Promise<RowByTable[Table]> {
    const timestamp = this.now.toISOString();
    const assigned = { id: this.context.createId(), createdAt: timestamp, updatedAt: timestamp };
    const fields = pickFields({ ...values, ...assigned, deletedAt: null }, getSyncedFields(table));
    const row = normalizeJson(fields) as SyncRow;
    await upsertRows(this.context, table, [row]);
    await appendMutations(this.context, table, [row], null);
    return row as RowByTable[Table];
  }

  /**
   * Saves the fields in which `changes` differs from `baseRow`, and undeletes the row.
   *
   * `baseRow` is the row as the editor last loaded or saved it, not a fresh read. Fields that the
   * user did not change then keep what another device wrote meanwhile, and a value that this save
   * replaces unseen is kept in `conflicts`. An editor that stays open uses
   * `{ ...baseRow, ...changes }` as its next `baseRow`.
   */
  async update<Table extends SyncTableName>(
    table: Table,
    baseRow: RowByTable[Table],
    changes: Partial<RowValues<Table>>,
  ): Promise<RowByTable[Table]> {
    const stored = await this.getStoredRow(table, baseRow.id);
    const base: JsonObject = normalizeJson(baseRow);
    const edited = { ...base, ...normalizeJson(changes), deletedAt: base.deletedAt };
    const changedFields = findDifferingFields(table, base, edited);
    if (changedFields.length === 0) return stored as RowByTable[Table];

    // Written here and not left to the server, which may have rejected the value or lost it in a restore.
    const unseenFields = findUnseenFields(table, base, stored, edited);
    if (unseenFields.length > 0) {
      const losingValues = pickFields(stored, unseenFields);
      await this.insert('conflicts', {
        ...getConflictTarget(table, stored),
        reason: 'overwritten',
        losingValues,
      });
    }
    const values = pickFields(edited, changedFields);
    return this.saveEdit(table, stored, stored.deletedAt === null ? values : { ...values, deletedAt: null });
  }

  async softDelete<Table extends SyncTableName>(table: Table, id: string): Promise<RowByTable[Table]> {
    const stored = await this.getStoredRow(table, id);
    if (stored.deletedAt !== null) return stored as RowByTable[Table];
    return this.saveEdit(table, stored, { deletedAt: this.now.toISOString() });
  }

  /** Undoes `softDelete`. */
  async restore<Table extends SyncTableName>(table: Table, id: string): Promise<RowByTable[Table]> {
    const stored = await this.getStoredRow(table, id);
    if (stored.deletedAt === null) return stored as RowByTable[Table];
    return this.saveEdit(table, stored, { deletedAt: null });
  }

  private async getStoredRow(table: SyncTableName, id: string): Promise<SyncRow> {
    const row = await this.findRow(table, id);
    if (!row) throw new Error(`Table ${table} has no row with id ${id}`);
    return row;
  }

  private async saveEdit<Table extends SyncTableName>(
    table: Table,
    stored: SyncRow,
    values: JsonObject,
  ): Promise<RowByTable[Table]> {
    // An edit is later than the value that it replaces, even if this device's clock is behind.
    const updatedAt = new Date(Math.max(this.now.getTime(), Date.parse(stored.updatedAt) + 1));
    const row: SyncRow = { ...stored, ...values, updatedAt: updatedAt.toISOString() };
    await upsertRows(this.context, table, [row]);
    await appendEdit(this.context, table, row, pickFields(stored, Object.keys(values)));
    return row as RowByTable[Table];
  }
}
