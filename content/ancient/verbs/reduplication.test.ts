import { reduplicateStem } from './reduplication';

describe('reduplicateStem', () => {
  it.each([
    ['παιδευ', 'πεπαιδευ'],
    ['νῑκη', 'νενῑκη'],
    ['γραφ', 'γεγραφ'],
  ])('repeats the first consonant of %s', (stem, expected) => {
    expect(reduplicateStem(stem)).toEqual([expected]);
  });

  it.each([
    ['φιλη', 'πεφιλη'],
    ['θηρευ', 'τεθηρευ'],
    ['χρη', 'κεχρη'],
  ])('repeats the aspirate of %s as a plain stop', (stem, expected) => {
    expect(reduplicateStem(stem)).toEqual([expected]);
  });

  it.each([
    ['ζητη', 'ἐζητη'],
    ['στρατευ', 'ἐστρατευ'],
    ['γνωρι', 'ἐγνωρι'],
    ['ῥιζω', 'ἐρριζω'],
    ['ἀδικη', 'ἠδικη'],
  ])('augments %s instead', (stem, expected) => {
    expect(reduplicateStem(stem)).toEqual([expected]);
  });
});
