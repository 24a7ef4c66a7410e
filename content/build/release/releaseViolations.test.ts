import { findReleaseViolations } from './releaseViolations';

const RELEASED = {
  contentVersion: 3,
  contentHash: 'a',
  slotCodes: ['ancient:gen.sg', 'ancient:voc.sg'],
  lemmaIds: ['grc-logos', 'grc-luo'],
};
const CHANGED = { ...RELEASED, contentVersion: 4, contentHash: 'b' };
const NO_RETIREMENTS = { lemmaIds: {}, slotCodes: {} };

describe('findReleaseViolations', () => {
  it.each([
    ['unchanged content', RELEASED],
    ['changed content with a higher version', CHANGED],
    ['an added lemma', { ...CHANGED, lemmaIds: ['grc-echo', 'grc-logos', 'grc-luo'] }],
  ])('accepts %s', (_description, current) => {
    expect(findReleaseViolations(RELEASED, current, NO_RETIREMENTS)).toEqual([]);
  });

  it.each([
    ['changed content with the same version', { ...CHANGED, contentVersion: 3 }, 'at least 4'],
    ['a lower version', { ...RELEASED, contentVersion: 2 }, 'at least 3'],
    ['a missing lemma id', { ...CHANGED, lemmaIds: ['grc-logos'] }, '"grc-luo" is missing'],
    [
      'a missing slot code',
      { ...CHANGED, slotCodes: ['ancient:gen.sg'] },
      '"ancient:voc.sg" is missing',
    ],
  ])('rejects %s', (_description, current, expected) => {
    expect(findReleaseViolations(RELEASED, current, NO_RETIREMENTS)).toEqual([
      expect.stringContaining(expected),
    ]);
  });

  it('accepts the removal of a retired lemma id', () => {
    const current = { ...CHANGED, lemmaIds: ['grc-logos'] };
    const retirements = { ...NO_RETIREMENTS, lemmaIds: { 'grc-luo': 'a duplicate' } };

    expect(findReleaseViolations(RELEASED, current, retirements)).toEqual([]);
  });
});
