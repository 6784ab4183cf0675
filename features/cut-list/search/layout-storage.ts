import { z } from 'zod';

import { readStoredJson, writeStoredJson } from '@/features/session/stored-json';
import type { CutListInput, CutListValue } from '@/lib/calculators/cut-list';
import { readLayoutValue } from '@/lib/calculators/cut-list/model';
import { getAccountKey } from '@/lib/session/storage-keys';

// A timed search is not reproducible, and a layout must not change under someone who has begun to cut it.

const STORAGE_NAME = 'cut-list-layout';
const storedLayoutSchema = z.object({ problemKey: z.string(), value: z.unknown() });

/** Everything that affects a layout. Names do not. */
export function getProblemKey({ sheet, kerfMm, trimMm = 0, parts }: CutListInput): string {
  const partKeys = parts.map((part) => [part.widthMm, part.heightMm, part.quantity, part.canRotate]);
  return JSON.stringify([sheet.widthMm, sheet.heightMm, kerfMm, trimMm, partKeys]);
}

/** The last layout found on this device, if it was for the same problem as `inputs`. */
export async function readLayout(userId: string, inputs: CutListInput): Promise<CutListValue | undefined> {
  const stored = await readStoredJson(getAccountKey(userId, STORAGE_NAME), storedLayoutSchema);
  return stored?.problemKey === getProblemKey(inputs) ? readLayoutValue(inputs, stored.value) : undefined;
}

export function writeLayout(userId: string, inputs: CutListInput, value: CutListValue): Promise<void> {
  return writeStoredJson(getAccountKey(userId, STORAGE_NAME), { problemKey: getProblemKey(inputs), value });
}
