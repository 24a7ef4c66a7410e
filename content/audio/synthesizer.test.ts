import { execFileSync } from 'node:child_process';

// eSpeak is an ES module, which Jest cannot load, so the synthesizer runs in a child process.
const SCRIPT = `
  require('./content/audio/synthesizer.ts').createSynthesizer('modern').then((synthesizeClip) => {
    const clips = ['na', 'ka.ta.laˈve.no'].map(synthesizeClip);
    console.log(JSON.stringify(clips.map((clip) => clip.toString('hex'))));
  });`;

let hexClips;

beforeAll(() => {
  hexClips = JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', '--eval', SCRIPT]));
});

describe('createSynthesizer', () => {
  it('starts each clip with an MPEG-2 Layer III frame, so that it plays on its own', () => {
    expect(hexClips.map((clip) => clip.slice(0, 4))).toEqual(['fff3', 'fff3']);
  });

  it('gives a longer word a longer clip', () => {
    expect(hexClips[1].length).toBeGreaterThan(hexClips[0].length);
  });
});
