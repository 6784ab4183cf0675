import { setTimeout as sleep } from 'node:timers/promises';

import { listConflicts } from '@/lib/sync/conflicts';
import { GO_SERVER_SETUP_TIMEOUT_MS, startGoServer, type GoServer } from '@/test/api/go-server';
import { createNodeApiClient } from '@/test/api/node-api-client';
import { signUpTestAccount } from '@/test/api/test-account';

import { createTestDevice } from './test-device';

let server: GoServer;

beforeAll(async () => {
  server = await startGoServer();
}, GO_SERVER_SETUP_TIMEOUT_MS);
afterAll(() => server?.stop());

test.each([0, 10, 30])('killing the Go server %i ms into a push loses nothing', async (delayMs) => {
  const { api } = await signUpTestAccount(createNodeApiClient(server.url));
  const [device, freshDevice] = [await createTestDevice(api), await createTestDevice(api)];
  for (let index = 0; index < 300; index++) {
    await device.updateJob(await device.insertJob(), { notes: `Edit ${index}` });
  }
  const expectedJobs = await device.listJobs();
  jest.spyOn(device.api, 'pushMutations').mockImplementationOnce(async (request) => {
    const [response] = await Promise.all([
      api.pushMutations(request),
      sleep(delayMs).then(server.killAndRestart),
    ]);
    return response;
  });

  await device.engine.syncNow();
  await device.engine.syncNow();
  await freshDevice.engine.syncNow();

  expect(await freshDevice.listJobs()).toEqual(expectedJobs);
  expect(await listConflicts(freshDevice.database)).toEqual([]);
});
