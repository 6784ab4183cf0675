import axios, { type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from '@/lib/api/api-client';
import { CONTENT_TABLE_NAMES } from '@/lib/database/schema';
import { getValue, signUpTestAccount } from '@/test/api/test-account';

import { Device } from './device';
import type { NetworkHooks } from './faulty-network';
import { verifyAccountDeletion, verifyIdleAccount } from './final-checks';
import {
  assertAtMostOneTimerRuns,
  assertPendingEditsAreVisible,
  assertSnapshotsAreEqual,
  readServerSnapshot,
} from './invariants';
import { Ledger } from './ledger';
import { insertRow, runUserAction } from './user-actions';
import type { SimulatedAccount, SimulatedServer, World } from './world';

const STEP_COUNT = 60;
const STEP_WEIGHTS = {
  useApp: 50,
  sync: 34,
  transferClips: 6,
  crash: 5,
  switchAccount: 3,
  replay: 3,
  backUp: 2,
  restore: 3,
};

/** Runs three devices and two accounts through random steps. Throws if an invariant is violated. */
export async function runSimulation(world: World, server: SimulatedServer): Promise<void> {
  const api = createApiClient({ baseUrl: server.url, transport: { adapter: server.adapter } });
  const main = { ...(await signUpTestAccount(api)), label: 'main', ledger: new Ledger() };
  const other = { ...(await signUpTestAccount(api)), label: 'other', ledger: new Ledger() };
  const devices = ['A', 'B', 'C'].map((name) => new Device(name, world, server));
  const freshDevice = new Device('fresh install', world, server);
  for (const device of [...devices, freshDevice]) await device.openAccount(main);
  try {
    await new Scenario(world, server, devices, [main, other]).run();
    await verifyIdleAccount(other, main, devices, freshDevice);
    await verifyAccountDeletion(other, api);
    await verifyIdleAccount(main, other, devices, freshDevice);
    await getValue(main.api.deleteAccount());
  } finally {
    for (const device of [...devices, freshDevice]) await device.deleteFiles();
  }
}

class Scenario {
  private readonly world: World;
  private readonly server: SimulatedServer;
  private readonly devices: Device[];
  private readonly accounts: [SimulatedAccount, SimulatedAccount];
  /** The pushes that the server has applied since it was last restored. */
  private appliedPushes: { account: SimulatedAccount; request: InternalAxiosRequestConfig }[] = [];

  constructor(world: World, server: SimulatedServer, devices: Device[], accounts: Scenario['accounts']) {
    this.world = world;
    this.server = server;
    this.devices = devices;
    this.accounts = accounts;
  }

  async run(): Promise<void> {
    await this.callDevRoute('/dev/backup');
    for (const table of CONTENT_TABLE_NAMES) await insertRow(this.chooseDevice(), table);
    for (const device of this.devices) await device.sync();
    for (let index = 0; index < STEP_COUNT; index++) {
      this.world.advanceClock();
      await this.runStep(this.chooseDevice());
    }
  }

  private async runStep(device: Device): Promise<void> {
    const step = this.world.chooseWeighted(STEP_WEIGHTS);
    if (step === 'useApp') return runUserAction(device);
    this.world.events.push(`${device.name}: ${step}`);
    switch (step) {
      case 'sync':
        await device.sync(this.createHooks(device));
        return assertPendingEditsAreVisible(device.database);
      case 'crash':
        await device.crashDuringSync(this.createHooks(device));
        return assertPendingEditsAreVisible(device.database);
      case 'transferClips':
        return device.transferClips({ hasFaults: true });
      case 'switchAccount':
        return device.openAccount(this.accounts[device.account === this.accounts[0] ? 1 : 0]);
      case 'replay':
        return this.replayPush();
      case 'backUp':
        return this.callDevRoute('/dev/backup');
      case 'restore':
        return this.restoreServer();
    }
  }

  private createHooks(device: Device): NetworkHooks {
    return {
      onPushApplied: (request) => this.appliedPushes.push({ account: device.account, request }),
      runConcurrentAction: async () => {
        const action = this.world.chooseWeighted({ none: 170, useApp: 20, syncOtherDevice: 9, restore: 1 });
        if (action === 'none') return;
        this.world.events.push(`  concurrently: ${action}`);
        if (action === 'useApp') await runUserAction(device);
        if (action === 'restore') await this.restoreServer();
        if (action === 'syncOtherDevice') {
          await this.world.choose(this.devices.filter((other) => other !== device))?.sync();
        }
      },
    };
  }

  private async restoreServer(): Promise<void> {
    await this.callDevRoute('/dev/restore');
    this.appliedPushes = [];
  }

  private async callDevRoute(url: string): Promise<void> {
    const { url: baseURL, adapter } = this.server;
    for (const { token } of this.accounts) {
      await axios.request({
        method: 'post',
        url,
        baseURL,
        adapter,
        headers: { Authorization: `Bearer ${token}` },
      });
    }
  }

  /** Delivers an old push again, as a delayed duplicate would arrive. */
  private async replayPush(): Promise<void> {
    const push = this.world.choose(this.appliedPushes);
    if (!push) return;
    const before = await readServerSnapshot(push.account.api);
    await this.server.adapter({ ...push.request, signal: undefined });
    assertSnapshotsAreEqual('Invariant 3', await readServerSnapshot(push.account.api), before);
    assertAtMostOneTimerRuns(before);
  }

  private chooseDevice(): Device {
    return this.world.choose(this.devices) as Device;
  }
}
