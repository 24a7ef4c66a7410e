import { readLexicon } from '@/content/lexicon/readLexicon';
import { getSlotCode, parseFormId } from '@/lib/grammar/slotCodes';
import { STRICTNESS_LEVELS } from '@/lib/settings/settings';

import { checkAnswer } from './checkAnswer';

const ENTRIES = [...readLexicon('ancient'), ...readLexicon('modern')];

function getExplanation(formId, typed, strictness = 'exact') {
  const { language, lemmaId, slotCode } = parseFormId(formId);
  const { forms } = ENTRIES.find((entry) => entry.id === lemmaId).generateParadigm();
  const form = forms.find(({ features }) => getSlotCode(features) === slotCode);
  const rules = { language, strictness, acceptMonotonicAncient: false };
  return checkAnswer(typed, form, forms, rules).explanation;
}

it.each(STRICTNESS_LEVELS)(
  'names the form ἔλυε, typed for ἔλυσε, at strictness %s',
  (strictness) => {
    expect(getExplanation('grc-luo:aor.ind.act.3.sg', 'ἔλυε', strictness)).toBe(
      "That's the imperfect, 3rd singular.",
    );
  },
);

it.each([
  ['grc-luo:pres.ind.act.3.sg', 'λύομεν', "That's the 1st plural."],
  ['grc-luo:aor.ind.act.3.sg', 'ἐλύθη', "That's the passive, 3rd singular."],
  ['grc-luo:aor.ind.act.3.sg', 'λύειν', "That's the present infinitive."],
  ['grc-logos:dat.sg', 'λόγου', "That's the genitive singular."],
  ['grc-hieros:dat.sg.f', 'ἱερούς', "That's the accusative plural masculine."],
  ['grc-sophos:gen.sg.f.comp', 'σοφῆς', "That's the positive degree, genitive singular."],
  ['grc-ego:gen.sg', 'μου', "That's the weak form, genitive singular."],
  ['grc-histemi:aor.ind.act.1.sg', 'ἔστην', "That's the second aorist, 1st singular."],
])('names what differs from %s in %s', (formId, typed, expected) => {
  expect(getExplanation(formId, typed)).toBe(expected);
});

it.each([
  ['grc-luo:aor.ind.act.1.sg', "That's the imperfect, 1st singular."],
  ['grc-luo:aor.ind.act.3.pl', "That's the imperfect, 3rd plural."],
])('names the parse of the ambiguous ἔλυον that is closest to %s', (formId, expected) => {
  expect(getExplanation(formId, 'ἔλυον')).toBe(expected);
});

it.each([
  ['γράφω', "That's the future continuous, 1st singular."],
  ['έγραψα', "That's the aorist, 1st singular."],
  ['να γράψω', "That's the aorist subjunctive, 1st singular."],
])('names the form %s, typed after the fixed θα', (typed, expected) => {
  expect(getExplanation('el-grafo:fut.ind.act.1.sg', typed)).toBe(expected);
});
