import { getSlotCode } from '@/lib/grammar/slotCodes';

import { conjugateSystem } from './conjugate';

const LOOSEN = {
  preverbs: [],
  parts: {
    present: ['λῡ́ω'],
    future: ['λῡ́σω'],
    aorist: ['ἔλῡσα'],
    perfect: ['λέλυκα'],
    perfectMiddle: ['λέλυμαι'],
    aoristPassive: ['ἐλύθην'],
  },
};

function spellSlots(forms, slotPrefix) {
  return forms
    .filter((form) => getSlotCode(form.features).startsWith(slotPrefix))
    .map((form) => form.text)
    .join(' ');
}

function findForm(forms, slotCode) {
  return forms.find((form) => getSlotCode(form.features) === slotCode);
}

describe('conjugateSystem', () => {
  it.each([
    ['pres.act', 'pres.ind', 'λύω λύεις λύει λύομεν λύετε λύουσι'],
    ['pres.act', 'pres.imp', 'λῦε λυέτω λύετε λυόντων'],
    ['pres.mp', 'impf.ind', 'ἐλυόμην ἐλύου ἐλύετο ἐλυόμεθα ἐλύεσθε ἐλύοντο'],
    ['fut.act', 'fut.opt', 'λύσοιμι λύσοις λύσοι λύσοιμεν λύσοιτε λύσοιεν'],
    ['aor.act', 'aor.inf', 'λῦσαι'],
    ['aor.mid', 'aor.imp', 'λῦσαι λυσάσθω λύσασθε λυσάσθων'],
    ['aor.pass', 'aor.subj', 'λυθῶ λυθῇς λυθῇ λυθῶμεν λυθῆτε λυθῶσι'],
    ['aor.pass', 'aor.imp', 'λύθητι λυθήτω λύθητε λυθέντων'],
    ['aor.pass', 'aor.ptcp.pass.nom.sg', 'λυθείς λυθεῖσα λυθέν'],
    ['perf.act', 'plup.ind', 'ἐλελύκη ἐλελύκης ἐλελύκει ἐλελύκεμεν ἐλελύκετε ἐλελύκεσαν'],
    ['perf.mp', 'perf.inf', 'λελύσθαι'],
  ])('conjugates λύω in %s, %s', (systemCode, slotPrefix, expected) => {
    expect(spellSlots(conjugateSystem([LOOSEN], systemCode), slotPrefix)).toBe(expected);
  });

  it.each([
    ['ἵστημι[ἱστα-]', 'ἵστημι ἵστης ἵστησι ἵσταμεν ἵστατε ἱστᾶσι'],
    ['τίθημι[τιθε-]', 'τίθημι τίθης τίθησι τίθεμεν τίθετε τιθέασι'],
    ['δίδωμι', 'δίδωμι δίδως δίδωσι δίδομεν δίδοτε διδόασι'],
    ['ὄμνῡμι', 'ὄμνυμι ὄμνυς ὄμνυσι ὄμνυμεν ὄμνυτε ὀμνύασι'],
  ])('conjugates the athematic present %s', (part, expected) => {
    const forms = conjugateSystem([{ preverbs: [], parts: { present: [part] } }], 'pres.act');

    expect(spellSlots(forms, 'pres.ind')).toBe(expected);
  });

  it.each([
    ['ἔβην[βα-]', 'βῆθι βήτω βῆτε βάντων'],
    ['ἔγνων[γνο-]', 'γνῶθι γνώτω γνῶτε γνόντων'],
    ['ἔδῡν[δυ-]', 'δῦθι δύτω δῦτε δύντων'],
    ['ἔθηκα[θε-]', 'θές θέτω θέτε θέντων'],
  ])('conjugates the root aorist %s', (part, expected) => {
    const forms = conjugateSystem([{ preverbs: [], parts: { aorist: [part] } }], 'aor.act');

    expect(spellSlots(forms, 'aor.imp')).toBe(expected);
  });

  it.each([
    ['γέγραμμαι', 'perf.ind.mp.3.pl', 'γεγραμμένοι εἰσί'],
    ['πέφασμαι[πεφαν-]', 'perf.ind.mp.2.sg', 'πεφασμένος εἶ'],
    ['λέλυμαι', 'perf.subj.mp.1.sg', 'λελυμένος ὦ'],
  ])('completes %s with a periphrastic %s', (part, slotCode, expected) => {
    const forms = conjugateSystem([{ preverbs: [], parts: { perfectMiddle: [part] } }], 'perf.mp');

    expect(findForm(forms, slotCode)).toMatchObject({ text: expected, endingIndex: null });
  });

  it('records where the ending starts', () => {
    expect(findForm(conjugateSystem([LOOSEN], 'aor.act'), 'aor.ind.act.1.pl')).toMatchObject({
      text: 'ἐλύσαμεν',
      endingIndex: 4,
    });
  });

  it('replaces only the cells that the irregular forms list', () => {
    const irregularForms = { 'aor.act': { imperative: { singular: { second: 'λαβ-έ' } } } };

    const forms = conjugateSystem(
      [{ preverbs: [], parts: { aorist: ['ἔλαβον'] }, irregularForms }],
      'aor.act',
    );

    expect(spellSlots(forms, 'aor.imp')).toBe('λαβέ λαβέτω λάβετε λαβόντων');
  });

  it.each([
    ['pres.inf.act', 'συλλύειν', 'ξυλλύειν'],
    ['pres.ptcp.act.nom.sg.n', 'συλλῦον', 'ξυλλῦον'],
  ])('makes a second verb the alternative in %s', (slotCode, text, alternative) => {
    const verbs = [
      { ...LOOSEN, preverbs: ['συν'] },
      { ...LOOSEN, preverbs: ['ξυν'] },
    ];

    expect(findForm(conjugateSystem(verbs, 'pres.act'), slotCode)).toMatchObject({
      text,
      alternatives: [alternative],
    });
  });
});
