const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

function buildSample(...args) {
  return promisify(execFile)(process.execPath, [
    '--import=tsx',
    'content/commands/buildSample.ts',
    ...args,
  ]);
}

/** Builds two small content databases with the real pipeline. The second lacks a frequent lemma, so its integer keys differ. */
module.exports = async function buildSampleContent() {
  await Promise.all([
    buildSample('.cache/test/content-1.db', '--content-version=1'),
    buildSample('.cache/test/content-2.db', '--content-version=2', '--without=el-kai'),
  ]);
};
