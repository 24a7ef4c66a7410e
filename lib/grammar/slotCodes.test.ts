import { FEATURE_VALUES } from './features';
import { getSlotCode, parseFormId, parseSlotCode } from './slotCodes';

it.each([
  ['tense', 'pres impf fut futcont aor perf plup futperf'],
  ['mood', 'ind subj opt cond imp inf ptcp'],
  ['voice', 'act mid pass mp'],
  ['person', '1 2 3'],
  ['case', 'nom gen dat acc voc'],
  ['number', 'sg pl'],
  ['gender', 'm f n'],
  ['degree', 'comp sup'],
  ['variant', 'aor2 perf2 weak'],
])('keeps the released codes of %s', (name, expected) => {
  expect(FEATURE_VALUES[name].map((value) => getSlotCode({ [name]: value })).join(' ')).toBe(
    expected,
  );
});

it.each([
  [{}, 'base'],
  [
    {
      number: 'plural',
      person: 'third',
      voice: 'active',
      mood: 'indicative',
      tense: 'aorist',
      variant: 'secondAorist',
    },
    'aor.ind.act.3.pl.aor2',
  ],
  [{ degree: 'comparative', gender: 'f', number: 'singular', case: 'dative' }, 'dat.sg.f.comp'],
])('keeps the released order of features: %j', (features, expected) => {
  expect(getSlotCode(features)).toBe(expected);
});

it.each([
  [
    'grc-eimi-2:pres.inf.act',
    { language: 'ancient', lemmaId: 'grc-eimi-2', slotCode: 'pres.inf.act' },
  ],
  ['el-kai:base', { language: 'modern', lemmaId: 'el-kai', slotCode: 'base' }],
])('parses the form id %s', (formId, expected) => {
  expect(parseFormId(formId)).toEqual(expected);
});

it.each([
  ['base', {}],
  ['dat.sg.f.comp', { case: 'dative', number: 'singular', gender: 'f', degree: 'comparative' }],
  [
    'aor.inf.act.aor2',
    { tense: 'aorist', mood: 'infinitive', voice: 'active', variant: 'secondAorist' },
  ],
])('parses the slot code %s', (slotCode, expected) => {
  expect(parseSlotCode(slotCode)).toEqual(expected);
});
