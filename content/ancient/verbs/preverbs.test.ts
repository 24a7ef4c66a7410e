import { attachPreverbs } from './preverbs';

describe('attachPreverbs', () => {
  it.each([
    ['ἀπο', 'ἐβαλ', 'ἀπεβαλ'],
    ['παρα', 'εἰχ', 'παρειχ'],
    ['δια', 'ἱστ', 'διιστ'],
  ])('elides %s before the vowel of %s', (preverb, stem, expected) => {
    expect(attachPreverbs([preverb], stem)).toBe(expected);
  });

  it.each([
    ['ἀπο', 'ἱκν', 'ἀφικν'],
    ['κατα', 'ὁρ', 'καθορ'],
    ['ἀντι', 'ἑξ', 'ἀνθεξ'],
  ])('aspirates %s before the rough breathing of %s', (preverb, stem, expected) => {
    expect(attachPreverbs([preverb], stem)).toBe(expected);
  });

  it.each([
    ['περι', 'ἐβαλ', 'περιεβαλ'],
    ['προ', 'ἐβαλ', 'προεβαλ'],
    ['προ', 'ἱστ', 'προϊστ'],
    ['προ', 'ἴωμεν', 'προΐωμεν'],
  ])('keeps %s in hiatus with %s', (preverb, stem, expected) => {
    expect(attachPreverbs([preverb], stem)).toBe(expected);
  });

  it.each([
    ['συν', 'βαιν', 'συμβαιν'],
    ['συν', 'χωρ', 'συγχωρ'],
    ['συν', 'λεγ', 'συλλεγ'],
    ['συν', 'ῥε', 'συρρε'],
    ['συν', 'σιτ', 'συσσιτ'],
    ['συν', 'στησ', 'συστησ'],
    ['συν', 'ζευξ', 'συζευξ'],
    ['ἐν', 'μεν', 'ἐμμεν'],
    ['ἐν', 'στησ', 'ἐνστησ'],
  ])('adapts the ν of %s to %s', (preverb, stem, expected) => {
    expect(attachPreverbs([preverb], stem)).toBe(expected);
  });

  it('doubles ρ after a vowel', () => {
    expect(attachPreverbs(['ἀπο'], 'ῥιπτ')).toBe('ἀπορριπτ');
  });

  it('attaches several preverbs from the inside out', () => {
    expect(attachPreverbs(['δια', 'ἐκ'], 'ἐρχ')).toBe('διεξερχ');
  });

  it.each([
    ['ἐδωκ', 'προὐδωκ'],
    ['δωσ', 'προδωσ'],
  ])('contracts προὐ only with an initial ἐ-: %s', (stem, expected) => {
    expect(attachPreverbs(['προὐ'], stem)).toBe(expected);
  });
});
