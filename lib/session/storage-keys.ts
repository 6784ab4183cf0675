import type { CalculationKind } from '@/lib/calculators/calculator-model';

/** AsyncStorage: the id of the account that the app opens. Sign-out removes it. */
export const CURRENT_USER_ID_KEY = 'currentUserId';

/** AsyncStorage: the id of an account whose data is being removed, until the removal is complete. */
export const REMOVING_USER_ID_KEY = 'removingUserId';

/** AsyncStorage: the key of an account's value `name`. Removing the account removes all such keys. */
export function getAccountKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

/** AsyncStorage: the key of the inputs last used with the calculator `kind`. */
export function getDraftKey(userId: string, kind: CalculationKind): string {
  return getAccountKey(userId, `calculator:${kind}`);
}

/** The keychain: one key per account, so that a token can never be paired with another's database. */
export function getTokenKey(userId: string): string {
  return `sessionToken.${userId}`;
}
