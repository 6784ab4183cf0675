// Usage: npx tsx test/sync/simulation/run-seeds.ts [--server memory|go] [--first 1] [--count 100]
import '@/test/database/register-sql-loader';

import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startGoServer } from '@/test/api/go-server';

import { runSeed } from './run-seed';

const optionsSchema = z.object({
  server: z.enum(['memory', 'go']).default('memory'),
  first: z.coerce.number().int().default(1),
  count: z.coerce.number().int().positive().default(100),
});

async function runSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: { server: { type: 'string' }, first: { type: 'string' }, count: { type: 'string' } },
  });
  const { server, first, count } = optionsSchema.parse(values);
  const goServer = server === 'go' ? await startGoServer() : undefined;
  let failureCount = 0;
  for (let seed = first; seed < first + count; seed++) {
    await runSeed(seed, goServer?.url).catch(({ message }: Error) => {
      failureCount += 1;
      // A run of one seed prints its events as well.
      console.error(count === 1 ? message : message.split('\n')[0]);
    });
  }
  await goServer?.stop();
  console.log(`Seeds ${first} to ${first + count - 1} on the ${server} server: ${failureCount} failed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

void runSeeds();
