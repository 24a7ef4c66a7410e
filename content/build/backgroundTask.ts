import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { getPriority, setPriority, tmpdir } from 'node:os';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { runCommand } from '../commands/runCommand';
import { hashInputs, writeFileAtomically } from './files';
import { CACHE_DIRECTORY } from './paths';

interface BackgroundTask<Input> {
  /** The bundled file in `tasks/` that calls `serveBackgroundTask`. */
  fileName: string;
  cacheName: string;
  /** Passed as JSON, so functions are dropped. */
  input: Input;
  /** The directories of the code on which the result depends. */
  codeDirectories: string[];
}

interface CacheEntry<Result> {
  inputHash: string;
  result: Result;
}

/** `npm run content:build` bundles the build first, because it runs a fifth faster than under tsx. */
const TASK_BUNDLE_DIRECTORY = '.cache/builder/build/tasks';

/** The main process has the most work, so a child must not take a core from it. */
const CHILD_NICENESS_INCREMENT = 5;
const MAX_NICENESS = 19;

/** The data is exchanged in files, because IPC would stall while this process is computing. */
async function runInChildProcess<Result>(fileName: string, input: unknown): Promise<Result> {
  const exchangeDirectory = mkdtempSync(join(tmpdir(), 'deltos-task-'));
  const inputPath = join(exchangeDirectory, 'input.json');
  const resultPath = join(exchangeDirectory, 'result.bin');
  writeFileSync(inputPath, JSON.stringify(input));

  const child = fork(join(TASK_BUNDLE_DIRECTORY, fileName), [inputPath, resultPath]);
  process.once('exit', () => {
    child.kill();
    rmSync(exchangeDirectory, { recursive: true });
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`Build task ${fileName} exited with ${signal ?? exitCode}`);
  return deserialize(readFileSync(resultPath)) as Result;
}

/** Runs a task in a child process, unless the cache has a result for the same input and code. */
export async function runBackgroundTask<Input, Result>(
  task: BackgroundTask<Input>,
): Promise<Result> {
  const cachePath = join(CACHE_DIRECTORY, `${task.cacheName}.bin`);
  const inputHash = hashInputs(['content/build/tasks', ...task.codeDirectories], task.input);
  if (existsSync(cachePath)) {
    const cacheEntry = deserialize(readFileSync(cachePath)) as CacheEntry<Result>;
    if (cacheEntry.inputHash === inputHash) return cacheEntry.result;
  }
  const result = await runInChildProcess<Result>(task.fileName, task.input);
  writeFileAtomically(cachePath, serialize({ inputHash, result }));
  return result;
}

/** The child's side of `runBackgroundTask`. */
export function serveBackgroundTask<Input>(
  computeResult: (input: Input) => Promise<unknown>,
): void {
  runCommand(async () => {
    setPriority(Math.min(getPriority() + CHILD_NICENESS_INCREMENT, MAX_NICENESS));
    const [inputPath = '', resultPath = ''] = process.argv.slice(2);
    const input = JSON.parse(readFileSync(inputPath, 'utf8')) as Input;
    writeFileSync(resultPath, serialize(await computeResult(input)));
  });
}
