import { z } from 'zod';

import type { SyncRow, SyncTableName } from '@/lib/database/rows';
import { CONTENT_TABLE_NAMES, JOB_STATUSES } from '@/lib/database/schema';
import { UNIT_SYSTEMS } from '@/lib/units/unit-preferences';

export const uuidSchema = z.guid().lowercase();
export const jsonObjectSchema = z.record(z.string(), z.unknown());

const timestampSchema = z.iso.datetime({ precision: 3 });
const minutesSchema = z.int().min(0).max(1440);

function createTextSchema(maxCodePoints: number): z.ZodString {
  return z
    .string()
    .refine((text) => [...text].length <= maxCodePoints, `exceeds ${maxCodePoints} code points`);
}

/** A nullable field that is missing counts as null. */
function makeNullable(schema: z.ZodType<string>): z.ZodType<string | null> {
  return schema.nullable().default(null);
}

const baseSchema = z.object({
  id: uuidSchema,
  updatedAt: timestampSchema,
  deletedAt: makeNullable(timestampSchema),
});

export const ROW_SCHEMAS: Record<SyncTableName, z.ZodType<SyncRow>> = {
  clients: baseSchema.extend({
    name: createTextSchema(80).min(1),
    phone: makeNullable(createTextSchema(100)),
    email: makeNullable(createTextSchema(254)),
  }),
  jobs: baseSchema.extend({
    clientId: makeNullable(uuidSchema),
    name: createTextSchema(80).min(1),
    siteAddress: makeNullable(createTextSchema(500)),
    status: z.enum(JOB_STATUSES),
    notes: createTextSchema(10_000),
  }),
  calculations: baseSchema.extend({
    jobId: makeNullable(uuidSchema),
    kind: createTextSchema(40).min(1),
    title: createTextSchema(200),
    inputs: jsonObjectSchema,
    results: jsonObjectSchema,
    unitsAtSave: z.enum(UNIT_SYSTEMS),
    createdAt: timestampSchema,
  }),
  time_entries: baseSchema
    .extend({
      jobId: uuidSchema,
      date: z.iso.date(),
      startAt: makeNullable(timestampSchema),
      endAt: makeNullable(timestampSchema),
      minutes: minutesSchema,
      breakMinutes: minutesSchema,
      task: createTextSchema(200),
      running: z.boolean(),
    })
    .refine(({ running, startAt, endAt }) => !running || (startAt !== null && endAt === null), {
      path: ['running'],
      error: 'requires a startAt and no endAt',
    })
    .refine(({ startAt, endAt }) => startAt === null || endAt === null || endAt >= startAt, {
      path: ['endAt'],
      error: 'is before startAt',
    }),
  conflicts: baseSchema.extend({
    table: z.enum(CONTENT_TABLE_NAMES),
    rowId: uuidSchema,
    jobId: makeNullable(uuidSchema),
    reason: z.enum(['overwritten', 'deleted']),
    losingValues: jsonObjectSchema,
  }),
};
