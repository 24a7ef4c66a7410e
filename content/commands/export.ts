import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@/lib/grammar/categories';

import { openBuiltDatabase } from '../build/openBuiltDatabase';
import { createSqlJsConnection } from '../sqlJsConnection';
import { exportLemmas } from './exportLemmas';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run -s content:export -- <modern|ancient> [headword]';

runCommand(async () => {
  const [languageName = '', headword] = parseArgs({ allowPositionals: true }).positionals;
  const language = LANGUAGES.find((candidate) => candidate === languageName);
  if (!language) throw new Error(`Unknown language "${languageName}". ${USAGE}`);

  const reader = createSqlJsConnection(await openBuiltDatabase());
  try {
    await pipeline(exportLemmas(reader, language, headword), process.stdout);
  } catch (error) {
    // A consumer such as `head` closes the pipe when it has read enough.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  }
});
