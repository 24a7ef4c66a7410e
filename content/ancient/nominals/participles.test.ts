import { ROUGH_BREATHING, SMOOTH_BREATHING } from '@/lib/greek/diacritics';

import { declineParticiple } from './participles';

function joinGenders(forms, grammaticalCase, number) {
  return forms
    .filter(({ features }) => features.case === grammaticalCase && features.number === number)
    .map((form) => form.text)
    .join(' ');
}

it.each([
  ['λῡ', 'ων', 'λύων λύουσα λῦον'],
  ['λιπ', 'ών', 'λιπών λιποῦσα λιπόν'],
  [SMOOTH_BREATHING, 'ών', 'ὤν οὖσα ὄν'],
  ['τῑμ', 'άων', 'τιμῶν τιμῶσα τιμῶν'],
  ['ποι', 'έων', 'ποιῶν ποιοῦσα ποιοῦν'],
  ['λῡσ', 'ας', 'λύσας λύσασα λῦσαν'],
  ['στ', 'άς', 'στάς στᾶσα στάν'],
  ['λυθ', 'είς', 'λυθείς λυθεῖσα λυθέν'],
  [ROUGH_BREATHING, 'είς', 'εἵς εἷσα ἕν'],
  ['διδ', 'ούς', 'διδούς διδοῦσα διδόν'],
  ['δεικν', 'ύς', 'δεικνύς δεικνῦσα δεικνύν'],
  ['λελυκ', 'ώς', 'λελυκώς λελυκυῖα λελυκός'],
  ['ἑστ', 'αώς', 'ἑστώς ἑστῶσα ἑστός'],
  ['λῡ-ο', 'μενος', 'λυόμενος λυομένη λυόμενον'],
  ['λελυ', 'μένος', 'λελυμένος λελυμένη λελυμένον'],
])('forms the nominative singular of %s + %s', (stem, type, expected) => {
  expect(joinGenders(declineParticiple(stem, type, {}), 'nominative', 'singular')).toBe(expected);
});

it.each([
  ['λῡ', 'ων', 'λυόντων λυουσῶν λυόντων'],
  ['λελυκ', 'ώς', 'λελυκότων λελυκυιῶν λελυκότων'],
  ['λῡ-ο', 'μενος', 'λυομένων λυομένων λυομένων'],
])('forms the genitive plural of %s + %s', (stem, type, expected) => {
  expect(joinGenders(declineParticiple(stem, type, {}), 'genitive', 'plural')).toBe(expected);
});

it('keeps α after ι in the feminine of the perfect', () => {
  const forms = declineParticiple('λελυκ', 'ώς', {});

  expect(joinGenders(forms, 'genitive', 'singular')).toBe('λελυκότος λελυκυίας λελυκότος');
});

it.each([
  ['παιδευ-ο', { text: 'παιδευόμενος', endingIndex: 6 }],
  ['θηρευ-ο', { text: 'θηρευόμενος', endingIndex: 5 }],
  ['κινδῡνευ-ο', { text: 'κινδυνευόμενος', endingIndex: 8 }],
])('keeps the start of %s, whose last syllable other stems share', (stem, expected) => {
  expect(declineParticiple(stem, 'μενος', {})[0]).toMatchObject(expected);
});
