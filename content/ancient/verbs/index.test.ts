import { getSlotCode } from '@/lib/grammar/slotCodes';

import { readAncientVerbs } from '.';

const entries = readAncientVerbs();

function findEntry(headword) {
  return entries.find((entry) => entry.headword === headword);
}

function generateParadigm(headword) {
  return findEntry(headword).generateParadigm(1);
}

function findForm(headword, slotCode) {
  return generateParadigm(headword).forms.find((form) => getSlotCode(form.features) === slotCode);
}

describe('readAncientVerbs', () => {
  it.each([
    ['ἔχω', 'impf.ind.act.1.sg', 'εἶχον'],
    ['ἔχω', 'aor.opt.act.1.sg', 'σχοίην'],
    ['παρέχω', 'impf.ind.act.1.sg', 'παρεῖχον'],
    ['παρέχω', 'aor.opt.act.1.sg', 'παράσχοιμι'],
    ['παρέχω', 'aor.imp.act.2.sg', 'παράσχες'],
    ['ἀνέχω', 'aor.ind.mid.1.sg', 'ἠνεσχόμην'],
    ['ὁράω', 'impf.ind.act.1.sg', 'ἑώρων'],
    ['ὁράω', 'aor.ind.act.1.sg', 'εἶδον'],
    ['καθοράω', 'aor.inf.act', 'κατιδεῖν'],
    ['φέρω', 'aor.ind.act.1.sg', 'ἤνεγκον'],
    ['λαμβάνω', 'aor.imp.act.2.sg', 'λαβέ'],
    ['τίθημι', 'aor.ind.act.3.pl', 'ἔθεσαν'],
    ['ἵστημι', 'aor.ind.act.1.sg', 'ἔστησα'],
    ['ἵστημι', 'aor.ind.act.1.sg.aor2', 'ἔστην'],
    ['καθίστημι', 'perf.ind.act.3.pl', 'καθεστᾶσι'],
    ['ἀποδίδωμι', 'aor.imp.act.2.sg', 'ἀπόδος'],
    ['ἀφίημι', 'aor.imp.act.2.sg', 'ἄφες'],
    ['ἀφίημι', 'aor.ptcp.act.gen.sg.m', 'ἀφέντος'],
    ['ἀφικνέομαι', 'plup.ind.mp.3.sg', 'ἀφῖκτο'],
    ['συλλέγω', 'aor.ind.act.1.sg', 'συνέλεξα'],
    ['πλέω', 'pres.ind.act.1.pl', 'πλέομεν'],
    ['πλέω', 'pres.ind.act.2.pl', 'πλεῖτε'],
    ['ζάω', 'pres.ind.act.3.sg', 'ζῇ'],
    ['γράφω', 'perf.ind.mp.3.sg', 'γέγραπται'],
    ['ἀκούω', 'perf.ptcp.act.nom.sg.f', 'ἀκηκουῖα'],
    ['οἶδα', 'perf.ind.act.3.pl', 'ἴσασι'],
    ['εἰμί', 'pres.ptcp.act.nom.sg.f', 'οὖσα'],
    ['πάρειμι', 'pres.ind.act.3.sg', 'πάρεστι'],
    ['πάρειμι', 'pres.ptcp.act.nom.sg.m', 'παρών'],
    ['πατέω', 'pres.inf.act', 'πατεῖν'],
    ['ἀμπέχω', 'impf.ind.act.3.sg', 'ἠμπεῖχε'],
    ['ἀμπέχω', 'aor.inf.act', 'ἀμπισχεῖν'],
    ['βιόω', 'aor.opt.act.1.sg', 'βιῴην'],
    ['ἀποδιαιτάω', 'aor.ind.pass.1.sg', 'ἀπεδιῃτήθην'],
    ['φθίνω', 'aor.ptcp.mid.gen.pl.m', 'φθιμένων'],
    ['δύναμαι', 'pres.opt.mp.3.sg', 'δύναιτο'],
    ['δεῖ', 'pres.ptcp.act.nom.sg.n', 'δέον'],
  ])('gives %s the %s %s', (headword, slotCode, expected) => {
    expect(findForm(headword, slotCode).text).toBe(expected);
  });

  it.each([
    ['οἶδα', 'perf.ind.act.3.pl', ['ἴσασιν']],
    ['λύω', 'pres.ind.mp.2.sg', ['λύει']],
    ['λύω', 'aor.opt.act.2.sg', ['λύσαις']],
    ['ποιέω', 'pres.opt.act.1.sg', ['ποιοῖμι']],
    ['διαπέτομαι', 'aor.inf.mid', ['διαπτάσθαι']],
    ['πράττω', 'pres.inf.act', ['πράσσειν']],
    ['συμφέρω', 'pres.ind.act.3.sg', ['ξυμφέρει']],
    ['εὑρίσκω', 'aor.ind.act.1.sg', ['εὗρον']],
    ['προδίδωμι', 'aor.ind.act.1.sg', ['προὔδωκα']],
    ['πρόκειμαι', 'impf.ind.mp.3.sg', ['προὔκειτο']],
    ['ἀφίημι', 'impf.ind.act.3.sg', ['ἠφίει']],
  ])('gives %s, in the %s, the alternatives %j', (headword, slotCode, expected) => {
    expect(findForm(headword, slotCode).alternatives).toEqual(expected);
  });

  it.each([
    ['λαμβάνω', 'λαμβάνω λήψομαι ἔλαβον εἴληφα εἴλημμαι ἐλήφθην'],
    ['γίγνομαι', 'γίγνομαι γενήσομαι ἐγενόμην γέγονα γεγένημαι'],
    ['πορεύομαι', 'πορεύομαι πορεύσομαι πεπόρευμαι ἐπορεύθην'],
    ['ἀποθνῄσκω', 'ἀποθνῄσκω ἀποθανοῦμαι ἀπέθανον τέθνηκα'],
    ['λέγω', 'λέγω ἐρῶ λέξω ἔλεξα εἶπον εἴρηκα εἴρημαι λέλεγμαι ἐρρήθην ἐλέχθην'],
    ['παρέχω', 'παρέχω παρέξω παρασχήσω παρέσχον παρέσχηκα παρέσχημαι'],
    ['ὠνέομαι', 'ὠνέομαι ὠνήσομαι ἐπριάμην ἐώνημαι ἐωνήθην'],
    ['κραίνω', 'κραίνω κρανῶ ἔκρανα κέκρανται ἐκράνθην'],
    ['οἶδα', 'οἶδα εἴσομαι'],
    ['ἔξεστι', 'ἔξεστι ἐξέσται'],
  ])('lists the principal parts of %s', (headword, expected) => {
    expect(generateParadigm(headword).principalParts.join(' ')).toBe(expected);
  });

  it.each([
    ['τίκτω', 'aor.ind.pass.1.sg'],
    ['ἀπέρχομαι', 'pres.inf.mp'],
    ['ἐγχωρέω', 'fut.ind.act.1.sg'],
  ])('excludes from the common forms of %s the rare %s', (headword, slotCode) => {
    expect(findForm(headword, slotCode).isCommon).toBe(false);
  });

  it.each(['πατέω', 'καταπατέω', 'ἐκμαίνω'])('cites %s by an active form', (headword) => {
    const citationForm = generateParadigm(headword).forms.find((form) => form.isCitation);

    expect(citationForm.features.voice).toBe('active');
  });

  it('marks the long vowel in the phonetic spelling of πράττω', () => {
    expect(findEntry('πράττω').phoneticSpelling).toBe('πρᾱ́ττω');
  });

  it('lists the alias of πράττω as an alternative headword', () => {
    expect(findEntry('πράττω').alternativeHeadwords).toEqual(['πράσσω']);
  });
});
