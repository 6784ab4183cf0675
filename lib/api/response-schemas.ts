import { z } from 'zod';

import { FRACTION_DENOMINATORS, UNIT_SYSTEMS } from '@/lib/units/unit-preferences';

import type {
  AudioList,
  Entitlement,
  ErrorCode,
  PulledRow,
  PullResponse,
  PushResponse,
  Session,
  User,
} from './api-types';

const versionSchema = z.int().nonnegative();

export const userSchema: z.ZodType<User> = z.object({
  id: z.guid(),
  email: z.string(),
  units: z.enum(UNIT_SYSTEMS),
  fractionDenominator: z.literal(FRACTION_DENOMINATORS),
  hasPassword: z.boolean(),
  isEmailVerified: z.boolean(),
  createdAt: z.string(),
});

export const sessionSchema: z.ZodType<Session> = z.object({ token: z.string().min(1), user: userSchema });

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  userId: z.string(),
  tier: z.enum(['free', 'trial', 'pro']),
  plan: z.enum(['monthly', 'yearly', 'none']),
  status: z.enum(['active', 'past_due', 'canceled', 'expired']),
  trialEndsAt: z.string().nullable(),
  periodEndsAt: z.string().nullable(),
  isTrialAvailable: z.boolean(),
  store: z.enum(['app_store', 'play']).nullable(),
  checkedAt: z.string(),
});

export const pushResponseSchema: z.ZodType<PushResponse> = z.object({
  headVersion: versionSchema,
  results: z.array(
    z.object({
      mutationId: z.string(),
      status: z.int(),
      code: z.custom<ErrorCode>((code) => typeof code === 'string').optional(),
      message: z.string().optional(),
    }),
  ),
});

/** Checks only a row's envelope: a page has thousands, and SQLite's constraints check the fields. */
function isPulledRow(value: unknown): boolean {
  const candidate = value as Partial<PulledRow> | null;
  return typeof candidate?.table === 'string' && typeof candidate.row?.id === 'string';
}

export const pullResponseSchema: z.ZodType<PullResponse> = z.object({
  rows: z.custom<PulledRow[]>((rows) => Array.isArray(rows) && rows.every(isPulledRow)),
  cursor: versionSchema,
  hasMore: z.boolean(),
  headVersion: versionSchema,
});

export const audioListSchema: z.ZodType<AudioList> = z.object({ ids: z.array(z.string()) });
