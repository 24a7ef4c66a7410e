import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { runCommand } from '../commands/runCommand';
import { writeFileAtomically } from './files';
import { CACHE_DIRECTORY } from './paths';

/**
 * Runs `tasks/<taskName>.ts` in a child process and returns its result. The result is cached until
 * `inputHash` changes.
 */
export async function runBackgroundTask<Result>(
  taskName: string,
  taskArguments: string[],
  inputHash: string,
): Promise<Result> {
  const resultDirectory = join(CACHE_DIRECTORY, [taskName, ...taskArguments].join('-'));
  const resultPath = join(resultDirectory, inputHash);
  if (!existsSync(resultPath)) {
    rmSync(resultDirectory, { recursive: true, force: true });
    const child = fork(join(__dirname, 'tasks', `${taskName}.ts`), [resultPath, ...taskArguments]);
    process.once('exit', () => child.kill());
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) throw new Error(`The ${taskName} task exited with code ${exitCode}`);
  }
  return deserialize(readFileSync(resultPath)) as Result;
}

/** The child's side of `runBackgroundTask`. */
export function serveBackgroundTask(
  computeResult: (taskArguments: string[]) => Promise<unknown>,
): void {
  runCommand(async () => {
    const [resultPath = '', ...taskArguments] = process.argv.slice(2);
    writeFileAtomically(resultPath, serialize(await computeResult(taskArguments)));
  });
}
