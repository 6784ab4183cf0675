import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Session, User } from '@/lib/api/api-types';
import { userSchema } from '@/lib/api/response-schemas';
import type { SecretStore } from '@/lib/services/core-services';
import { CURRENT_USER_ID_KEY, getAccountKey, getTokenKey } from '@/lib/session/storage-keys';

import { readStoredJson, writeStoredJson } from './stored-json';

export interface StoredSession {
  user: User;
  /** Null after the server refused it. */
  token: string | null;
}

export async function loadSession(secrets: SecretStore): Promise<StoredSession | null> {
  const userId = await AsyncStorage.getItem(CURRENT_USER_ID_KEY);
  if (userId === null) return null;
  const [user, token] = await Promise.all([
    readStoredJson(getAccountKey(userId, 'user'), userSchema),
    // Android cannot decrypt a token after some backups and lock-screen changes. Sign-in replaces it.
    secrets.get(getTokenKey(userId)).catch(() => null),
  ]);
  return user ? { user, token } : null;
}

export async function saveSession(secrets: SecretStore, { user, token }: Session): Promise<void> {
  await saveUser(user);
  await secrets.set(getTokenKey(user.id), token);
  await AsyncStorage.setItem(CURRENT_USER_ID_KEY, user.id);
}

export function saveUser(user: User): Promise<void> {
  return writeStoredJson(getAccountKey(user.id, 'user'), user);
}

/** Keeps the account's data. */
export async function clearSession(secrets: SecretStore): Promise<void> {
  const userId = await AsyncStorage.getItem(CURRENT_USER_ID_KEY);
  await AsyncStorage.removeItem(CURRENT_USER_ID_KEY);
  if (userId !== null) await secrets.delete(getTokenKey(userId));
}

/** Every account that has data on this phone. */
export async function listStoredUsers(): Promise<User[]> {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter((key) => /^account:[^:]+:user$/.test(key));
  const users = await Promise.all(userKeys.map((key) => readStoredJson(key, userSchema)));
  return users.filter((user) => user !== undefined);
}
