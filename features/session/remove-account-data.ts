import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteLocalDatabase } from '@/lib/database/local-database';
import type { Services } from '@/lib/services/services';
import { getAccountKey, getTokenKey, REMOVING_USER_ID_KEY } from '@/lib/session/storage-keys';

/** Removes everything that this phone holds for `userId`, whose database must be closed. */
export async function removeAccountData(services: Services, userId: string): Promise<void> {
  await AsyncStorage.setItem(REMOVING_USER_ID_KEY, userId);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getAccountKey(userId, ''))));
  await services.secrets.delete(getTokenKey(userId));
  await deleteLocalDatabase(services.databases, userId);
  await services.openClipStore(userId).deleteAll();
  await services.documents.deleteSharedFile();
  await AsyncStorage.removeItem(REMOVING_USER_ID_KEY);
}

/** Completes a removal that a crash or an error interrupted. */
export async function resumeAccountRemoval(services: Services): Promise<void> {
  const userId = await AsyncStorage.getItem(REMOVING_USER_ID_KEY);
  if (userId !== null) await removeAccountData(services, userId);
}
