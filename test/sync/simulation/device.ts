import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import { deleteLocalDatabase, openLocalDatabase, type LocalDatabase } from '@/lib/database/local-database';
import type { ContentTableName, SyncRow } from '@/lib/database/rows';
import { createSyncEngine, type SyncEngine, type SyncStatus } from '@/lib/sync/sync-engine';
import { getValue } from '@/test/api/test-account';

import { CRASH_MESSAGE, createCrashingDatabaseService } from './crashing-database-service';
import { createFaultyFetch, DeviceAudio } from './device-audio';
import { FaultyNetwork, type NetworkHooks } from './faulty-network';
import type { SimulatedAccount, SimulatedServer, World } from './world';

const CLOCK_SKEWS_MS = [0, 0, -60_000, 60_000, -3 * 3_600_000, 48 * 3_600_000];

export interface OpenEditor {
  table: ContentTableName;
  baseRow: SyncRow;
}

/** A phone that runs the real database, API client and sync engine. */
export class Device {
  readonly name: string;
  readonly world: World;
  account!: SimulatedAccount;
  audio!: DeviceAudio;
  database!: LocalDatabase;
  /** Keeps the row that it loaded while syncs change the stored row. */
  editor: OpenEditor | null = null;
  private readonly server: SimulatedServer;
  private readonly clockSkewMs: number;
  private readonly databaseService = createCrashingDatabaseService();
  private readonly network: FaultyNetwork;
  private readonly api: ApiClient;
  private readonly audioByAccount = new Map<SimulatedAccount, DeviceAudio>();
  private readonly tokens = new Map<SimulatedAccount, string>();
  private engine: SyncEngine | null = null;

  constructor(name: string, world: World, server: SimulatedServer) {
    this.name = name;
    this.world = world;
    this.server = server;
    this.clockSkewMs = world.choose(CLOCK_SKEWS_MS) ?? 0;
    this.network = new FaultyNetwork(world, server.adapter);
    this.api = createApiClient({ baseUrl: server.url, transport: { adapter: this.network.adapter } });
  }

  /** Starts the app afresh on the file of `account`. */
  async openAccount(account: SimulatedAccount): Promise<void> {
    await this.database?.close();
    if (!this.audioByAccount.has(account)) this.tokens.set(account, account.token);
    this.audio = this.audioByAccount.get(account) ?? new DeviceAudio();
    this.audioByAccount.set(account, this.audio);
    this.account = account;
    this.editor = null;
    this.engine = null;
    this.database = await openLocalDatabase({
      databaseService: this.databaseService,
      userId: account.user.id,
      getNow: () => new Date(this.world.getNow().getTime() + this.clockSkewMs),
      createId: this.world.createId,
    });
  }

  /** With `hooks`, the network injects faults. */
  async sync(hooks: NetworkHooks | null = null): Promise<SyncStatus> {
    this.engine ??= await this.createEngine();
    this.network.hooks = hooks;
    const status = await this.engine.syncNow();
    await this.network.waitUntilIdle();
    this.network.hooks = null;
    if (status.failure?.kind === 'local' && !isCrash(status.failure.cause)) throw status.failure.cause;
    return status;
  }

  /** Kills the app at a random SQL statement of a sync, and starts it again. */
  async crashDuringSync(hooks: NetworkHooks): Promise<void> {
    this.databaseService.scheduleCrash(this.world.getInteger(20));
    await this.sync(hooks);
    this.databaseService.cancelCrash();
    await this.openAccount(this.account);
  }

  transferClips({ hasFaults = false } = {}): Promise<void> {
    const fetchClip = hasFaults
      ? createFaultyFetch(this.world, this.server.fetchClip)
      : this.server.fetchClip;
    return this.audio.transferClips(this.database, { ...this.server, fetchClip }, this.account.token);
  }

  async deleteFiles(): Promise<void> {
    await this.database.close();
    for (const { user } of this.audioByAccount.keys())
      await deleteLocalDatabase(this.databaseService, user.id);
  }

  private async createEngine(): Promise<SyncEngine> {
    const { account, database } = this;
    const token = this.tokens.get(account) ?? (await getValue(this.api.logIn(account.credentials))).token;
    this.tokens.set(account, token);
    const onUnauthorized = (): void => {
      this.tokens.delete(account);
      this.engine = null;
    };
    return createSyncEngine({ database, api: this.api.withToken(token), onUnauthorized });
  }
}

export function isCrash(error: unknown): boolean {
  return error instanceof Error && error.message === CRASH_MESSAGE;
}
