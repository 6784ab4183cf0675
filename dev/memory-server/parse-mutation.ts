import { z } from 'zod';

import { normalizeJson } from '@/lib/database/normalize-json';
import type { SyncRow, SyncTableName } from '@/lib/database/rows';
import { SYNC_TABLE_NAMES, type JsonObject } from '@/lib/database/schema';

import { ApiError, MEBIBYTE, parseValue } from './api-error';
import { jsonObjectSchema, ROW_SCHEMAS, uuidSchema } from './row-schemas';

export interface ValidMutation {
  mutationId: string;
  table: SyncTableName;
  payload: SyncRow;
  baseValues: JsonObject | null;
}

const JSON_LIMIT_BYTES = { inputs: MEBIBYTE, results: MEBIBYTE, losingValues: 3 * MEBIBYTE };

const tableSchema = z.enum(SYNC_TABLE_NAMES);
const envelopeSchema = z.object({
  mutationId: uuidSchema,
  table: z.string(),
  rowId: uuidSchema,
  op: z.enum(['upsert', 'delete']),
  payload: jsonObjectSchema,
  baseValues: jsonObjectSchema.nullable().default(null),
});

/** Throws the `ApiError` that becomes the mutation's own result. */
export function parseMutation(value: unknown): ValidMutation {
  const envelope = parseValue(envelopeSchema, normalizeJson(value), 400, 'invalid_mutation');
  const table = parseValue(tableSchema, envelope.table, 400, 'unknown_table');
  const payload = parseValue(ROW_SCHEMAS[table], envelope.payload, 422, 'invalid_row');
  for (const [field, limitBytes] of Object.entries(JSON_LIMIT_BYTES)) {
    if (field in payload && Buffer.byteLength(JSON.stringify(payload[field])) > limitBytes) {
      throw new ApiError(413, 'row_too_large', `${field} exceeds ${limitBytes} bytes`);
    }
  }
  if (payload.id !== envelope.rowId) throw new ApiError(422, 'invalid_row', 'id differs from rowId');
  if (envelope.op === 'delete' && payload.deletedAt === null) {
    throw new ApiError(400, 'invalid_mutation', 'a delete requires deletedAt');
  }
  return { mutationId: envelope.mutationId, table, payload, baseValues: envelope.baseValues };
}
