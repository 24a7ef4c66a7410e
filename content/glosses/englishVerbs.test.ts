import { conjugateVerb } from './englishVerbs';

describe('conjugateVerb', () => {
  it.each([
    ['open', 'opens', 'opened', 'opened', 'opening'],
    ['love', 'loves', 'loved', 'loved', 'loving'],
    ['agree', 'agrees', 'agreed', 'agreed', 'agreeing'],
    ['untie', 'unties', 'untied', 'untied', 'untying'],
    ['carry', 'carries', 'carried', 'carried', 'carrying'],
    ['obey', 'obeys', 'obeyed', 'obeyed', 'obeying'],
    ['march', 'marches', 'marched', 'marched', 'marching'],
    ['stab', 'stabs', 'stabbed', 'stabbed', 'stabbing'],
    ['prefer', 'prefers', 'preferred', 'preferred', 'preferring'],
    ['travel', 'travels', 'traveled', 'traveled', 'traveling'],
    ['go', 'goes', 'went', 'gone', 'going'],
    ['have', 'has', 'had', 'had', 'having'],
    ['bear', 'bears', 'bore', 'borne', 'bearing'],
  ])('conjugates %s', (base, thirdPerson, past, pastParticiple, presentParticiple) => {
    expect(conjugateVerb(base)).toEqual({
      base,
      thirdPerson,
      past,
      pastParticiple,
      presentParticiple,
    });
  });
});
