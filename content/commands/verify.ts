import { parseArgs } from 'node:util';

import { LANGUAGES } from '@/lib/grammar/categories';

import { verifyAncient } from '../ancient/verify';
import { writeFileAtomically } from '../build/files';
import { verifyDictionaries } from '../dictionaries/verify';
import { verifyIpa } from '../ipa/verifyIpa';
import { readLexicon } from '../lexicon/readLexicon';
import { verifyModern } from '../modern/verify';
import { getMirrorDirectory, hasMirror } from '../sources/mirror';
import type { VerificationResult } from '../types';
import { runCommand } from './runCommand';
import { formatMismatches, formatResult, isPassing } from './verificationReport';

const VERIFIERS_BY_PART: Record<string, () => Promise<VerificationResult[]>> = {
  ancient: async () => verifyAncient(readLexicon('ancient')),
  modern: () => verifyModern(readLexicon('modern')),
  dictionaries: () => verifyDictionaries(LANGUAGES.flatMap(readLexicon)),
  ipa: async () => LANGUAGES.flatMap((language) => verifyIpa(readLexicon(language), language)),
};

runCommand(async () => {
  const [requestedPart] = parseArgs({ allowPositionals: true }).positionals;
  const parts = Object.entries(VERIFIERS_BY_PART).filter(
    ([name]) => !requestedPart || name === requestedPart,
  );
  if (parts.length === 0) {
    throw new Error(
      `Unknown part "${requestedPart}": expected ${Object.keys(VERIFIERS_BY_PART).join(', ')}`,
    );
  }
  if (!hasMirror()) {
    throw new Error(
      `The source mirror "${getMirrorDirectory()}" does not exist; set DELTOS_SOURCES_DIRECTORY`,
    );
  }

  let failureCount = 0;
  for (const [name, verifyPart] of parts) {
    const results = await verifyPart();
    const mismatchPath = `output/verify/${name}.txt`;
    writeFileAtomically(mismatchPath, formatMismatches(results));
    console.log(`${results.map(formatResult).join('\n')}\nMismatches: ${mismatchPath}\n`);
    failureCount += results.filter((result) => !isPassing(result)).length;
  }
  if (failureCount > 0) throw new Error(`Rates below their minimum: ${failureCount}`);
});
