import { PAGE_SIZE } from '@/lib/database/page';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_CLIENT, SAMPLE_JOB } from '@/test/database/sample-values';

import { listClients } from './client-queries';

let database;

beforeEach(async () => {
  let milliseconds = 0;
  database = await openTestDatabase({ getNow: () => new Date(milliseconds++) });
});

const insertRow = (table, values) => database.write((transaction) => transaction.insert(table, values));
const insertClient = (name) => insertRow('clients', { ...SAMPLE_CLIENT, name });
const readClients = (searchText, lastRow = null) =>
  database.read((queries) => listClients(queries, searchText, lastRow));

test('clients sort and match without regard to case or accents', async () => {
  for (const name of ['Zed Homes', 'élan homes', 'Acme']) await insertClient(name);
  expect((await readClients('HÖMES')).map((client) => client.name)).toEqual(['élan homes', 'Zed Homes']);
});

test('a row counts the client’s jobs and names the latest two', async () => {
  const client = await insertClient('Sample Client');
  await insertRow('jobs', SAMPLE_JOB);
  for (const name of ['Deck', 'Fence', 'Stairs'])
    await insertRow('jobs', { ...SAMPLE_JOB, name, clientId: client.id });
  expect(await readClients('')).toMatchObject([{ jobCount: 3, latestJobNames: 'Stairs, Fence' }]);
});

test('the second page continues after equal names', async () => {
  for (let index = 0; index < PAGE_SIZE + 3; index++) await insertClient('Sample Client');
  expect(await readClients('', (await readClients('')).at(-1))).toHaveLength(3);
});
