import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** A problem that the developer can fix. Its message is printed without a stack trace. */
export class SetupError extends Error {}

const runningProcesses = new Set<ChildProcess>();
const exitHandlers: (() => void)[] = [];
let isExiting = false;

/** Starts a process that is stopped when the script ends. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  runningProcesses.add(child);
  child.once('close', () => runningProcesses.delete(child));
  return child;
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves with the exit code of `child`, or null if a signal ended it. */
async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (hasExited(child)) return child.exitCode;
  const [exitCode] = await once(child, 'close').catch((error: Error) => {
    throw new SetupError(
      `Could not run ${child.spawnfile} (${error.message}). Install it, and put it on PATH.`,
    );
  });
  return exitCode;
}

export async function requireSuccess(child: ChildProcess): Promise<void> {
  const exitCode = await waitForExit(child);
  if (exitCode !== 0) throw new SetupError(`"${child.spawnargs.join(' ')}" exited with code ${exitCode}.`);
}

/** `handler` runs after every process has stopped. */
export function addExitHandler(handler: () => void): void {
  exitHandlers.push(handler);
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  const exits = [...runningProcesses].map(waitForExit);
  runningProcesses.forEach((child) => child.kill());
  await Promise.allSettled(exits);
  exitHandlers.forEach((handler) => handler());
  process.exit(exitCode);
}

/** Runs `main` until it settles or a signal arrives, then stops every process that it started. */
export function runScript(main: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exitScript(0));
  main().then(
    () => exitScript(0),
    (error: unknown) => {
      if (!isExiting) console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
      return exitScript(1);
    },
  );
}
