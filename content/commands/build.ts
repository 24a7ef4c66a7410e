import { parseArgs } from 'node:util';

import { findCurrentBuildStamp, hashBuildInputs, writeBuildStamp } from '../build/buildStamp';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { values } = parseArgs({ options: { release: { type: 'boolean' } } });
  const mode = values.release ? 'release' : 'development';
  const inputHash = hashBuildInputs(mode);

  const stamp = findCurrentBuildStamp(inputHash);
  if (stamp) {
    console.log('The content is up to date.');
    if (!stamp.hasDictionaries) {
      console.log('It has no dictionary definitions. Delete .cache/content to retry the download.');
    }
    return;
  }

  console.log(`Building the ${mode} content.`);
  // Loading the engines and libraries takes longer than the whole up-to-date check.
  const { buildContent } = await import('../build/buildContent');
  const { hasDictionaries } = await buildContent(mode);
  writeBuildStamp(inputHash, hasDictionaries);
  console.log(`Built the content in ${Math.round(process.uptime())} s.`);
});
