import { getSlotCode } from '@/lib/grammar/slotCodes';
import { getMainWord } from '@/lib/lexicon/searchMainWord';

import { readModernLexicon } from '.';
import { findAccentViolation } from './verify/accentRules';

const entries = readModernLexicon();

function getEntry(headword) {
  return entries.find((entry) => entry.headword === headword);
}

function getForms(headword) {
  return getEntry(headword).generateParadigm().forms;
}

function getForm(headword, slotCode) {
  return getForms(headword).find(({ features }) => getSlotCode(features) === slotCode);
}

function getCommonTexts(headword) {
  return getForms(headword)
    .filter(({ isCommon }) => isCommon)
    .map(({ text }) => text);
}

function formatTense(headword, tenseCode) {
  return ['1.sg', '2.sg', '3.sg', '1.pl', '2.pl', '3.pl']
    .map((personCode) => getForm(headword, `${tenseCode}.${personCode}`).text)
    .join(' ');
}

describe('the lexicon', () => {
  it('has 10,000 lemmas', () => {
    expect(entries).toHaveLength(10_000);
  });

  it('has a distinct id for each lemma', () => {
    expect(new Set(entries.map(({ id }) => id)).size).toBe(10_000);
  });

  it('obeys the accent rules in every form of the 300 most frequent lemmas', () => {
    const words = entries
      .slice(0, 300)
      .flatMap((entry) => entry.generateParadigm().forms)
      .flatMap(({ text, alternatives }) =>
        [text, ...alternatives].map((spelling) => getMainWord(spelling, 'modern')),
      );

    expect(words.filter(findAccentViolation)).toEqual([]);
  });

  it.each([
    ['καρδιά', 'καρδι\u032Fά'],
    ['γιατί', 'γι\u032Fατί'],
    ['σχέδιο', 'σχέδιο'],
  ])('records the synizesis of %s', (headword, expectedSpelling) => {
    expect(getEntry(headword).phoneticSpelling).toBe(expectedSpelling);
  });
});

describe('declined words', () => {
  it.each([
    ['άνθρωπος', 'gen.sg', 'ανθρώπου'],
    ['θάλασσα', 'gen.pl', 'θαλασσών'],
    ['παιδί', 'gen.sg', 'παιδιού'],
    ['όνομα', 'gen.pl', 'ονομάτων'],
    ['πόλη', 'gen.pl', 'πόλεων'],
    ['λάθος', 'gen.pl', 'λαθών'],
    ['καφές', 'nom.pl', 'καφέδες'],
    ['φως', 'gen.sg', 'φωτός'],
    ['γεγονός', 'nom.pl', 'γεγονότα'],
    ['πολύς', 'gen.pl.m', 'πολλών'],
    ['διεθνής', 'nom.pl.f', 'διεθνείς'],
    ['καλός', 'nom.sg.f.comp', 'καλύτερη'],
    ['τρεις', 'gen.pl.n', 'τριών'],
    ['ο', 'acc.pl.f', 'τις'],
    ['στον', 'acc.pl.f', 'στις'],
    ['ένας', 'gen.sg.m', 'ενός'],
    ['εγώ', '1.acc.sg', 'εμένα'],
    ['εγώ', '1.acc.sg.weak', 'με'],
    ['ποιος', 'acc.sg.m', 'ποιον'],
  ])('%s has the %s %s', (headword, slotCode, expectedText) => {
    expect(getForm(headword, slotCode).text).toBe(expectedText);
  });

  it.each([
    ['ζημιά', 'gen.pl', ['ζημιών']],
    ['ουράνιο', 'gen.sg', ['ουρανίου']],
    ['κονδύλι', 'gen.pl', ['κονδυλίων', 'κονδυλιών']],
    ['λάτρης', 'gen.sg', ['λάτρη']],
    ['βράχος', 'nom.pl', ['βράχοι', 'βράχια']],
    ['άγιος', 'nom.sg.f', ['αγία', 'άγια']],
  ])('lists only the standard spellings of %s in the %s', (headword, slotCode, expectedTexts) => {
    const { text, alternatives } = getForm(headword, slotCode);

    expect([text, ...alternatives]).toEqual(expectedTexts);
  });

  it.each([
    ['κότα', 'gen.pl'],
    ['τσέλο', 'gen.pl'],
    ['λόγια', 'gen.pl'],
    ['χάλι', 'gen.sg'],
    ['παιδάκι', 'gen.sg'],
    ['θέα', 'nom.pl'],
  ])('%s has no %s', (headword, slotCode) => {
    expect(getForm(headword, slotCode)).toBeUndefined();
  });

  it.each([
    ['θάλασσα', 'η'],
    ['γιατρός', 'ο/η'],
    ['ταξί', 'το'],
    ['λεφτά', 'τα'],
    ['διακοπές', 'οι'],
    ['καλός', '-ή, -ό'],
    ['ο', 'η, το'],
    ['πολύς', 'πολλή, πολύ'],
    ['γράφω', null],
  ])('cites %s with %s', (headword, expectedSuffix) => {
    expect(getEntry(headword).generateParadigm().citationSuffix).toBe(expectedSuffix);
  });
});

describe('verbs', () => {
  it.each([
    ['γράφω', 'pres.ind.act', 'γράφω γράφεις γράφει γράφουμε γράφετε γράφουν'],
    ['γράφω', 'aor.ind.act', 'έγραψα έγραψες έγραψε γράψαμε γράψατε έγραψαν'],
    ['γράφω', 'pres.ind.pass', 'γράφομαι γράφεσαι γράφεται γραφόμαστε γράφεστε γράφονται'],
    ['χάνω', 'impf.ind.pass', 'χανόμουν χανόσουν χανόταν χανόμασταν χανόσασταν χάνονταν'],
    ['χάνω', 'aor.ind.pass', 'χάθηκα χάθηκες χάθηκε χαθήκαμε χαθήκατε χάθηκαν'],
    ['λέω', 'pres.ind.act', 'λέω λες λέει λέμε λέτε λένε'],
    ['ζω', 'pres.ind.act', 'ζω ζεις ζει ζούμε ζείτε ζουν'],
    ['ζω', 'impf.ind.act', 'ζούσα ζούσες ζούσε ζούσαμε ζούσατε ζούσαν'],
    ['αγαπάω', 'pres.ind.act', 'αγαπάω αγαπάς αγαπάει αγαπάμε αγαπάτε αγαπάνε'],
    ['βαριέμαι', 'pres.ind.pass', 'βαριέμαι βαριέσαι βαριέται βαριόμαστε βαριέστε βαριούνται'],
    ['θυμάμαι', 'pres.ind.pass', 'θυμάμαι θυμάσαι θυμάται θυμόμαστε θυμάστε θυμούνται'],
    ['θέτω', 'pres.ind.pass', 'τίθεμαι τίθεσαι τίθεται τιθέμεθα τίθεστε τίθενται'],
    ['είμαι', 'impf.ind.act', 'ήμουν ήσουν ήταν ήμασταν ήσασταν ήταν'],
  ])('conjugates %s in the %s', (headword, tenseCode, expectedForms) => {
    expect(formatTense(headword, tenseCode)).toBe(expectedForms);
  });

  it.each([
    ['fut.ind.act.1.sg', 'θα γράψω'],
    ['futcont.ind.act.1.pl', 'θα γράφουμε'],
    ['perf.ind.act.2.sg', 'έχεις γράψει'],
    ['plup.ind.pass.3.sg', 'είχε γραφτεί'],
    ['futperf.ind.act.1.sg', 'θα έχω γράψει'],
    ['pres.cond.act.1.sg', 'θα έγραφα'],
    ['perf.cond.act.1.pl', 'θα είχαμε γράψει'],
    ['pres.subj.act.3.sg', 'να γράφει'],
    ['aor.subj.pass.3.pl', 'να γραφτούν'],
    ['perf.subj.act.1.sg', 'να έχω γράψει'],
    ['pres.imp.act.2.sg', 'γράφε'],
    ['aor.imp.act.2.pl', 'γράψτε'],
    ['aor.imp.pass.2.sg', 'γράψου'],
    ['pres.ptcp.act', 'γράφοντας'],
    ['perf.ptcp.act', 'έχοντας γράψει'],
    ['perf.ptcp.pass.gen.sg.f', 'γραμμένης'],
  ])('γράφω has the %s %s', (slotCode, expectedText) => {
    expect(getForm('γράφω', slotCode).text).toBe(expectedText);
  });

  it.each([
    ['λέω', 'aor.ind.act.1.sg', 'είπα'],
    ['λέω', 'aor.imp.act.2.sg', 'πες'],
    ['βλέπω', 'fut.ind.act.1.sg', 'θα δω'],
    ['πίνω', 'aor.ind.act.1.sg', 'ήπια'],
    ['πίνω', 'aor.imp.act.2.sg', 'πιες'],
    ['τρώω', 'aor.ind.act.1.sg', 'έφαγα'],
    ['παίρνω', 'aor.ind.act.1.sg', 'πήρα'],
    ['έρχομαι', 'aor.ind.act.1.sg', 'ήρθα'],
    ['έρχομαι', 'aor.imp.act.2.sg', 'έλα'],
    ['υπάρχω', 'impf.ind.act.3.sg', 'υπήρχε'],
    ['αναλαμβάνω', 'aor.ind.act.1.sg', 'ανέλαβα'],
    ['προϋποθέτω', 'impf.ind.act.3.sg', 'προϋπέθετε'],
    ['εκτιμώ', 'impf.ind.pass.3.sg', 'εκτιμάτο'],
    ['εξαρτώμαι', 'impf.ind.pass.1.sg', 'εξαρτιόμουν'],
    ['επιλέγω', 'aor.imp.act.2.sg', 'επίλεξε'],
    ['θέλω', 'impf.ind.act.1.sg', 'ήθελα'],
    ['ακούω', 'pres.ind.act.2.sg', 'ακούς'],
    ['θυμάμαι', 'aor.ind.pass.1.sg', 'θυμήθηκα'],
    ['θυμάμαι', 'aor.imp.pass.2.sg', 'θυμήσου'],
    ['μαθαίνω', 'aor.imp.act.2.pl', 'μάθετε'],
    ['χρησιμοποιώ', 'pres.ind.pass.3.sg', 'χρησιμοποιείται'],
    ['συλλαμβάνω', 'aor.ind.pass.3.pl', 'συνελήφθησαν'],
  ])('%s has the %s %s', (headword, slotCode, expectedText) => {
    expect(getForm(headword, slotCode).text).toBe(expectedText);
  });

  it.each([
    ['αγαπάω', 'pres.ind.act.1.sg', ['αγαπώ']],
    ['γράφω', 'fut.ind.act.3.pl', ['θα γράψουνε']],
    ['θέλω', 'pres.ind.act.2.sg', ['θες']],
    ['διευθύνω', 'aor.ind.act.3.pl', ['διευθύνανε', 'διηύθυναν']],
    ['αναφέρω', 'aor.imp.act.2.pl', ['αναφέρτε']],
    ['επιβάλλω', 'aor.imp.act.2.pl', []],
    ['πηγαίνω', 'pres.ind.act.3.sg', ['πάει']],
    ['πηγαίνω', 'futcont.ind.act.3.sg', []],
    ['κάνω', 'futcont.ind.act.3.pl', ['θα κάνουνε']],
  ])('lists the standard alternatives of %s in the %s', (headword, slotCode, expectedTexts) => {
    expect(getForm(headword, slotCode).alternatives).toEqual(expectedTexts);
  });

  it.each([
    ['ξέρω', 'aor.ind.act.1.sg'],
    ['πρέπει', 'pres.ind.act.1.sg'],
    ['μπορώ', 'pres.ind.pass.1.sg'],
  ])('%s has no %s', (headword, slotCode) => {
    expect(getForm(headword, slotCode)).toBeUndefined();
  });

  it('locates the ending of a compound tense in its main word', () => {
    expect(getForm('γράφω', 'fut.ind.act.1.pl')).toMatchObject({
      text: 'θα γράψουμε',
      endingIndex: 7,
    });
  });

  it.each([
    ['γράφω', ['γράφω', 'θα γράψω', 'έγραψα', 'γράφομαι', 'γράφτηκα', 'γραμμένος']],
    ['έρχομαι', ['έρχομαι', 'θα έρθω', 'ήρθα']],
    ['έχω', ['έχω', 'είχα']],
  ])('lists the principal parts of %s', (headword, expectedParts) => {
    expect(getEntry(headword).generateParadigm().principalParts).toEqual(expectedParts);
  });
});

describe('common forms', () => {
  it('has each spelling of a noun once', () => {
    expect(getCommonTexts('θάλασσα')).toEqual(['θάλασσες', 'θάλασσας', 'θαλασσών']);
  });

  it('has one card for the constructions that share a word', () => {
    expect(getCommonTexts('γράφω').filter((text) => text.endsWith('γράψουμε'))).toEqual([
      'να γράψουμε',
    ]);
  });

  it('excludes the forms whose main word is the headword', () => {
    expect(getCommonTexts('κάνω').map((spelling) => getMainWord(spelling, 'modern'))).not.toContain(
      'κάνω',
    );
  });

  it('includes the passive of a verb that uses it often', () => {
    expect(getCommonTexts('σηκώνω')).toContain('σηκώθηκα');
  });

  it('excludes the passive of a verb that seldom uses it', () => {
    expect(getCommonTexts('βλέπω')).not.toContain('βλέπομαι');
  });

  it.each([
    ['θέλω', 'θελήσατε'],
    ['κάνω', 'καμωμένος'],
    ['συνεχίζω', 'συνεχίστηκα'],
    ['γνώμη', 'γνωμών'],
    ['διάφορος', 'διάφορης'],
  ])('excludes a cell that the row of %s marks as rare', (headword, rareText) => {
    expect(getCommonTexts(headword)).not.toContain(rareText);
  });

  it('replaces a rare principal part with its third person', () => {
    expect(getCommonTexts('συνεχίζω')).toContain('συνεχίστηκε');
  });

  it('adds no duplicate spelling for a rare cell of a noun', () => {
    expect(getCommonTexts('γνώμη')).toEqual(['γνώμες', 'γνώμης']);
  });

  it('includes a cell that the row marks as common', () => {
    expect(getCommonTexts('φίλος')).toContain('φίλε');
  });
});
