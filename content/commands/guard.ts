import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { findCurrentBuildStamp, hashBuildInputs } from '../build/buildStamp';
import { writeFileAtomically } from '../build/files';
import { openBuiltDatabase } from '../build/openBuiltDatabase';
import { createReleaseRecord, RELEASE_RECORD_SCHEMA } from '../build/release/releaseRecord';
import { findReleaseViolations, RETIREMENTS_SCHEMA } from '../build/release/releaseViolations';
import { readYaml } from '../lexicon/readTable';
import { runCommand } from './runCommand';

const RELEASE_RECORD_PATH = 'content/build/release/released.json';
const RETIREMENTS_PATH = 'content/build/release/retirements.yaml';

// Compares the built content with the last release. With --record, it then becomes that release.
runCommand(async () => {
  const { values } = parseArgs({ options: { record: { type: 'boolean' } } });
  const inputHashes = [hashBuildInputs('development'), hashBuildInputs('release')];
  if (!inputHashes.some(findCurrentBuildStamp)) {
    throw new Error('The built content is out of date; run "npm run content:build"');
  }

  const released = RELEASE_RECORD_SCHEMA.parse(
    JSON.parse(readFileSync(RELEASE_RECORD_PATH, 'utf8')),
  );
  const retirements = readYaml(RETIREMENTS_PATH, RETIREMENTS_SCHEMA);
  const current = createReleaseRecord(await openBuiltDatabase());
  const violations = findReleaseViolations(released, current, retirements);
  if (violations.length > 0) throw new Error(violations.join('\n'));

  if (values.record) {
    writeFileAtomically(RELEASE_RECORD_PATH, `${JSON.stringify(current, null, 2)}\n`);
    console.log(`Recorded content version ${current.contentVersion} as released.`);
  } else {
    console.log(
      `Content version ${current.contentVersion} is compatible with released version ${released.contentVersion}.`,
    );
  }
});
