import type { User } from '@/lib/api/api-types';
import { copyClips } from '@/lib/audio/clip-store';
import type { Services } from '@/lib/services/services';
import { importLocalRows } from '@/lib/sync/reupload';

import { openAccountDatabase, type Account } from './account';
import { removeAccountData } from './remove-account-data';
import { listStoredUsers } from './session-storage';

/** Accounts on this phone that had the email of `user` before the server lost them in a restore. */
export async function listEarlierAccounts(user: User): Promise<User[]> {
  const storedUsers = await listStoredUsers();
  return storedUsers.filter(({ id, email }) => email === user.email && id !== user.id);
}

/** Moves the data of `earlierUserId` into `account`. The source is removed only after the copy commits. */
export async function importEarlierAccount(
  services: Services,
  account: Account,
  earlierUserId: string,
): Promise<void> {
  if (!account.user.isEmailVerified)
    throw new Error('account.user.isEmailVerified must be true for an import');
  await copyClips(services.openClipStore(earlierUserId), services.openClipStore(account.user.id));
  const source = await openAccountDatabase(services, earlierUserId);
  try {
    await importLocalRows(source, account.database);
  } finally {
    await source.close();
  }
  await removeAccountData(services, earlierUserId);
}
