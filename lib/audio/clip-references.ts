import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { LocalDatabase } from '@/lib/database/local-database';
import { calculations, conflicts } from '@/lib/database/schema';

import type { ClipStore } from './clip-store';

/** An id becomes a file name and a URL path segment, so only a UUID is accepted. */
const clipIdSchema = z.guid();

export interface ClipReferences {
  /** Includes the clips of deleted rows, which an Undo or a conflict can restore. */
  allIds: Set<string>;
  /** The clips of the rows and conflicts that the user can open. */
  liveIds: Set<string>;
}

/** Finds each `audioId` at any depth, so that it also reads the inputs of a newer `schemaVersion`. */
export function findClipIds(json: unknown): string[] {
  if (typeof json !== 'object' || json === null) return [];
  return Object.entries(json).flatMap(([key, value]) =>
    key === 'audioId' ? (clipIdSchema.safeParse(value).data ?? []) : findClipIds(value),
  );
}

export async function readClipReferences(database: LocalDatabase): Promise<ClipReferences> {
  const rows = await database.read(async (queries) => [
    ...(await queries
      .select({ json: calculations.inputs, deletedAt: calculations.deletedAt })
      .from(calculations)
      .where(eq(calculations.kind, 'running'))),
    ...(await queries
      .select({ json: conflicts.losingValues, deletedAt: conflicts.deletedAt })
      .from(conflicts)
      .where(eq(conflicts.table, 'calculations'))),
  ]);
  const liveRows = rows.filter(({ deletedAt }) => deletedAt === null);
  return {
    allIds: new Set(rows.flatMap(({ json }) => findClipIds(json))),
    liveIds: new Set(liveRows.flatMap(({ json }) => findClipIds(json))),
  };
}

/**
 * Deletes the clips that no row, deleted row, conflict or draft references. Call it only when an
 * account opens: at any later time, a pending Undo may hold the only reference to a clip.
 */
export async function deleteOrphanClips(
  clips: ClipStore,
  database: LocalDatabase,
  readDraft: () => Promise<unknown>,
): Promise<void> {
  // Listed first, so that a clip recorded while the references are read is not a candidate.
  const storedIds = await clips.listIds();
  if (storedIds.length === 0) return;
  const draftIds = new Set(findClipIds(await readDraft()));
  const { allIds } = await readClipReferences(database);
  for (const clipId of storedIds) {
    if (!draftIds.has(clipId) && !allIds.has(clipId)) await clips.deleteClip(clipId);
  }
}
