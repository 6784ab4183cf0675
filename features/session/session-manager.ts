import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import type { ApiResult } from '@/lib/api/api-failure';
import type { Session, User } from '@/lib/api/api-types';
import type { Services } from '@/lib/services/services';
import { getTokenKey } from '@/lib/session/storage-keys';
import { createSyncEngine } from '@/lib/sync/sync-engine';

import { openAccountDatabase, type Account } from './account';
import { removeAccountData, resumeAccountRemoval } from './remove-account-data';
import { clearSession, loadSession, saveSession, saveUser, type StoredSession } from './session-storage';
import { loadUnitStore } from './unit-store';

export interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  account: Account | null;
  /** Why the stored account could not be opened. Its files are untouched. */
  openFailure: { error: unknown } | null;
}

/** Opens and closes accounts. At most one is open, and only `deleteAccount` waits for the network. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ isRestored: false, account: null, openFailure: null }));
  /** For requests that need no session. */
  readonly api: ApiClient;
  private readonly services: Services;

  constructor(services: Services) {
    this.services = services;
    this.api = createApiClient({ baseUrl: services.config.apiBaseUrl, transport: services.transport });
  }

  private get account(): Account | null {
    return this.store.getState().account;
  }

  /** Opens the stored session's account, if there is one. A failure is reported in `openFailure`. */
  async restore(): Promise<void> {
    try {
      await resumeAccountRemoval(this.services);
      const session = await loadSession(this.services.secrets);
      if (session) await this.openAccount(session);
      this.store.setState({ isRestored: true, openFailure: null });
    } catch (error) {
      this.store.setState({ isRestored: true, openFailure: { error } });
    }
  }

  /** Rejects if `session` cannot be stored. Another account that is open is signed out first. */
  async signIn(session: Session): Promise<void> {
    if (this.account && this.account.user.id !== session.user.id) await this.signOut();
    // An interrupted removal of this account must not take the new session with it.
    await resumeAccountRemoval(this.services);
    await saveSession(this.services.secrets, session);
    const { account } = this;
    if (!account) return this.restore();
    // The database stays open, so the screens under Sign-in keep their unsaved text.
    await account.syncEngine.stop();
    this.activateAccount({ ...account, ...session });
    if (account.token !== null) void account.api.logOut();
  }

  /** Keeps the account's data on the phone unless `removesData`. */
  async signOut({ removesData = false } = {}): Promise<void> {
    const { account } = this;
    await clearSession(this.services.secrets);
    await this.close();
    if (account?.token) void account.api.logOut();
    if (account && removesData) await removeAccountData(this.services, account.user.id);
  }

  /** Deletes `account` on the server, and only then on the phone. */
  async deleteAccount(account: Account): Promise<ApiResult<void>> {
    // A running sync would report the deletion as a refused session.
    await account.syncEngine.stop();
    const result = await account.api.deleteAccount();
    if (result.ok) await this.signOut({ removesData: true });
    else if (account.token !== null) account.syncEngine.start();
    return result;
  }

  /** Records the server's latest copy of the open account's user. */
  async updateUser(user: User): Promise<void> {
    const { account } = this;
    if (account?.user.id !== user.id || shallow(account.user, user)) return;
    this.store.setState({ account: { ...account, user } });
    await saveUser(user);
  }

  async close(): Promise<void> {
    const { account } = this;
    this.store.setState({ account: null, openFailure: null });
    await account?.syncEngine.stop();
    await account?.database.close();
  }

  private async openAccount(session: StoredSession): Promise<void> {
    const unitStore = await loadUnitStore(session.user);
    const database = await openAccountDatabase(this.services, session.user.id);
    this.activateAccount({ ...session, database, unitStore });
  }

  private activateAccount(parts: Omit<Account, 'api' | 'syncEngine'>): void {
    const { token, database } = parts;
    const api = token === null ? this.api : this.api.withToken(token);
    const syncEngine = createSyncEngine({
      database,
      api,
      onUnauthorized: () => this.expireToken(token),
    });
    this.store.setState({ account: { ...parts, api, syncEngine } });
    if (token !== null) syncEngine.start();
  }

  private expireToken(token: string | null): void {
    const { account } = this;
    if (token === null || account?.token !== token) return;
    this.activateAccount({ ...account, token: null });
    // If the deletion fails, the server refuses the token again at the next start.
    this.services.secrets.delete(getTokenKey(account.user.id)).catch(() => undefined);
  }
}
