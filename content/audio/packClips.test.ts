import { packClips } from './packClips';

const CLIPS = [
  { lemmaId: 'el-na', mp3: Uint8Array.of(1, 2, 3) },
  { lemmaId: 'el-kai', mp3: Uint8Array.of(4, 5) },
];

describe('packClips', () => {
  it('concatenates the clips', () => {
    expect([...packClips(CLIPS).bytes]).toEqual([1, 2, 3, 4, 5]);
  });

  it('keys each clip by its byte range in the pack', () => {
    expect(Object.fromEntries(packClips(CLIPS).audioKeysByLemmaId)).toEqual({
      'el-na': '0-3',
      'el-kai': '3-2',
    });
  });
});
