import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UploadLog } from '@/lib/audio/clip-queue';
import { getAccountKey } from '@/lib/session/storage-keys';

/** One key per clip, so that a write in flight cannot bring back the ids that `clearUploadLog` removed. */
function getKeyPrefix(userId: string): string {
  return getAccountKey(userId, 'uploadedClip:');
}

async function listKeys(userId: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
}

export function openUploadLog(userId: string): UploadLog {
  const keyPrefix = getKeyPrefix(userId);
  return {
    listIds: async () => (await listKeys(userId)).map((key) => key.slice(keyPrefix.length)),
    addId: (clipId) => AsyncStorage.setItem(keyPrefix + clipId, 'true'),
  };
}

/** For a server that was restored from a backup: the queue then uploads every clip again. */
export async function clearUploadLog(userId: string): Promise<void> {
  const keys = await listKeys(userId);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
