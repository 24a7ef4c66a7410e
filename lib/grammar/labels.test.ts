import { describeFeatures, getFormLabel } from './labels';

const AORIST = {
  tense: 'aorist',
  mood: 'indicative',
  voice: 'active',
  person: 'third',
  number: 'plural',
};
const DATIVE = { case: 'dative', number: 'singular', gender: 'f' };

it.each([
  [AORIST, 'Aorist indicative active', '3rd person plural'],
  [{ ...AORIST, variant: 'secondAorist' }, 'Second aorist indicative active', '3rd person plural'],
  [
    { tense: 'present', mood: 'infinitive', voice: 'mediopassive' },
    'Present infinitive middle/passive',
    '',
  ],
  [
    { ...DATIVE, tense: 'present', mood: 'participle', voice: 'active' },
    'Present participle active',
    'Dative singular feminine',
  ],
  [{ ...DATIVE, degree: 'superlative' }, 'Dative singular', 'Feminine, superlative'],
  [{ case: 'dative', number: 'singular', variant: 'weak' }, 'Dative singular', 'Weak form'],
])('labels a card with the features %j', (features, title, detail) => {
  expect(getFormLabel(features)).toEqual({ title, detail });
});

it.each([
  [AORIST, 'First aorist indicative active', '3rd person plural'],
  [DATIVE, 'Dative singular', 'Feminine, strong form'],
])('tells the features %j apart from their variant', (features, title, detail) => {
  expect(getFormLabel(features, true)).toEqual({ title, detail });
});

it.each([
  [AORIST, 'aorist indicative active, 3rd plural'],
  [DATIVE, 'dative singular feminine'],
  [{}, 'uninflected'],
])('describes the features %j on one line', (features, expected) => {
  expect(describeFeatures(features)).toBe(expected);
});
