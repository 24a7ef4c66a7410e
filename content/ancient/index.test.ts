import { getSlotCode } from '@/lib/grammar/slotCodes';

import { readAncientLexicon } from '.';
import { checkOrthography } from './verify/orthography';

const entries = readAncientLexicon();

function listSpellings(headword, slotCode) {
  const { forms } = entries.find((entry) => entry.headword === headword).generateParadigm();
  const { text, alternatives } = forms.find((form) => getSlotCode(form.features) === slotCode);
  return [text, ...alternatives];
}

it('has 10,000 lemmas', () => {
  expect(entries.length).toBe(10_000);
});

it('gives each lemma its own id', () => {
  expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
});

it('ranks the verbs among the other words by frequency', () => {
  expect(entries.slice(0, 4).map((entry) => entry.headword)).toEqual(['ὁ', 'καί', 'δέ', 'εἰμί']);
});

it('obeys the rules of accent and breathing in the 100 most frequent lemmas', () => {
  expect(checkOrthography(entries.slice(0, 100)).mismatches).toEqual([]);
});

it.each([
  ['ἀνήρ', 'dat.pl', ['ἀνδράσι', 'ἀνδράσιν']],
  ['πόλις', 'gen.sg', ['πόλεως']],
  ['ναῦς', 'gen.sg', ['νεώς']],
  ['γυνή', 'gen.sg', ['γυναικός']],
  ['παῖς', 'gen.pl', ['παίδων']],
  ['χώρα', 'nom.pl', ['χῶραι']],
  ['πολίτης', 'voc.sg', ['πολῖτα']],
  ['θρίξ', 'dat.pl', ['θριξί', 'θριξίν']],
  ['δέον', 'gen.sg', ['δέοντος']],
  ['δᾴς', 'gen.pl', ['δᾴδων']],
  ['ὄργυια', 'gen.sg', ['ὀργυιᾶς']],
  ['λαγώς', 'voc.sg', ['λαγώς']],
  ['θάλαττα', 'gen.sg', ['θαλάττης', 'θαλάσσης']],
  ['μέγας', 'gen.sg.m', ['μεγάλου']],
  ['ἀγαθός', 'nom.sg.m.comp', ['ἀμείνων', 'βελτίων', 'κρείττων', 'κρείσσων']],
  ['ἱερός', 'dat.sg.f', ['ἱερᾷ']],
  ['πᾶς', 'gen.pl.m', ['πάντων']],
  ['εἷς', 'gen.sg.f', ['μιᾶς']],
  ['ἐγώ', 'dat.sg', ['ἐμοί']],
  ['ἐγώ', 'dat.sg.weak', ['μοι']],
  ['οὗτος', 'gen.pl.f', ['τούτων']],
  ['ὅστις', 'gen.sg.m', ['οὗτινος', 'ὅτου']],
  ['ὁ', 'gen.pl.f', ['τῶν']],
  ['οὐ', 'base', ['οὐ', 'οὐκ', 'οὐχ']],
])('spells %s in the slot %s', (headword, slotCode, expected) => {
  expect(listSpellings(headword, slotCode)).toEqual(expected);
});
