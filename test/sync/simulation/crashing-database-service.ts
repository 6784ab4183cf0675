import type { DatabaseService } from '@/lib/database/database-service';
import { createNodeDatabaseService } from '@/test/database/node-database-service';

export const CRASH_MESSAGE = 'Simulated crash';

export interface CrashingDatabaseService extends DatabaseService {
  /** After `statementCount` more statements, every statement fails, even a rollback. */
  scheduleCrash(statementCount: number): void;
  cancelCrash(): void;
}

export function createCrashingDatabaseService(): CrashingDatabaseService {
  const service = createNodeDatabaseService();
  let remainingCount = Infinity;

  async function runStatement<Value>(statement: () => Promise<Value>): Promise<Value> {
    if (--remainingCount < 0) throw new Error(CRASH_MESSAGE);
    return statement();
  }

  return {
    async open(fileName) {
      const connection = await service.open(fileName);
      return {
        execute: (script) => runStatement(() => connection.execute(script)),
        query: (statement, parameters) => runStatement(() => connection.query(statement, parameters)),
        close: connection.close,
      };
    },
    delete: service.delete,
    scheduleCrash: (statementCount) => void (remainingCount = statementCount),
    cancelCrash: () => void (remainingCount = Infinity),
  };
}
