import { resolveVerb } from './baseVerbs';

const BASE_VERBS = new Map([['λύω', { parts: { perfect: ['λέλυκα'] } }]]);

describe('resolveVerb', () => {
  it('gives a compound the listed parts of its base, with or without length marks', () => {
    expect(resolveVerb('συν-κατα-λῡ́ω', BASE_VERBS)).toEqual({
      preverbs: ['συν', 'κατα'],
      parts: { perfect: ['λέλυκα'] },
    });
  });

  it('derives the parts of an unlisted base', () => {
    expect(resolveVerb('κομίζω', BASE_VERBS).parts.future).toEqual(['κομιῶ']);
  });

  it('rejects an unknown preverb', () => {
    expect(() => resolveVerb('συλ-λύω', BASE_VERBS)).toThrow(
      'unknown preverb in composition "συλ-λύω"',
    );
  });
});
