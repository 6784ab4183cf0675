import type { Entitlement, User } from '@/lib/api/api-types';
import type { SyncRow, SyncTableName } from '@/lib/database/rows';

import type { EventHub } from './event-hub';

export interface StoredRow {
  table: SyncTableName;
  row: SyncRow;
  version: number;
}

export interface Account {
  user: Omit<User, 'hasPassword'>;
  password: string | null;
  entitlement: Omit<Entitlement, 'userId' | 'checkedAt'>;
  /** Keyed by `getRowKey`, in version order. */
  rows: Map<string, StoredRow>;
  headVersion: number;
  loggedHeadVersions: Set<number>;
  appliedMutationIds: Set<string>;
  clips: Map<string, { contentType: string; bytes: Uint8Array<ArrayBuffer> }>;
}

export interface StoredSession {
  userId: string;
  /** When a magic link created the session, in epoch milliseconds. */
  magicLinkUsedAt: number | null;
}

/** Everything that a backup holds. */
export interface ServerData {
  /** By user id. */
  accounts: Map<string, Account>;
  /** By token. */
  sessions: Map<string, StoredSession>;
  /** By token. */
  magicLinks: Map<string, { email: string; expiresAt: number; isUsed: boolean }>;
  /** The user id of each purchase token. */
  purchaseOwners: Map<string, string>;
}

export interface MagicLink {
  email: string;
  token: string;
  url: string;
}

export interface ServerContext {
  data: ServerData;
  events: EventHub;
  /** Outside `data`, so that a restored server never issues a version twice within a millisecond. */
  lastIssuedVersion: number;
  getNow(): Date;
  createId(): string;
  onMagicLink(link: MagicLink): void;
}

export function getRowKey(table: SyncTableName, id: string): string {
  return `${table}/${id}`;
}
