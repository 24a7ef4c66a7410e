import { packClips } from './packClips';

describe('packClips', () => {
  it('keys each clip by its byte range in the pack', () => {
    const pack = packClips([
      { lemmaId: 'el-na', mp3: Uint8Array.of(1, 2, 3) },
      { lemmaId: 'el-kai', mp3: Uint8Array.of(4, 5) },
    ]);

    expect([...pack.bytes]).toEqual([1, 2, 3, 4, 5]);
    expect(Object.fromEntries(pack.audioKeysByLemmaId)).toEqual({
      'el-na': '0-3',
      'el-kai': '3-2',
    });
  });
});
