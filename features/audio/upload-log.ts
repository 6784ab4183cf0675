import { z } from 'zod';

import { readStoredJson, writeStoredJson } from '@/features/session/stored-json';
import type { UploadLog } from '@/lib/audio/clip-queue';
import { getAccountKey } from '@/lib/session/storage-keys';

export function openUploadLog(userId: string): UploadLog {
  const key = getAccountKey(userId, 'uploadedClips');
  return {
    listIds: async () => (await readStoredJson(key, z.array(z.string()))) ?? [],
    saveIds: (clipIds) => writeStoredJson(key, clipIds),
  };
}
