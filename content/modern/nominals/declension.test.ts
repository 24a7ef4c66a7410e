import { selectCells } from '../cells';
import { declineAdjective } from './declineAdjective';
import { declineNoun } from './declineNoun';

function createNominal(headword, className, stress = 'fixed', headwordNumber = 'singular') {
  return { headwords: [headword], headwordNumber, classNames: [className], mobileStress: [stress] };
}

function formatCells(cells) {
  return cells.map(({ spellings }) => spellings[0]?.text ?? '—').join(' ');
}

describe('declineNoun', () => {
  it.each([
    ['ος-οι', 'ουρανός', 'ουρανός ουρανού ουρανό ουρανέ ουρανοί ουρανών ουρανούς ουρανοί'],
    ['ας-ες', 'αγώνας', 'αγώνας αγώνα αγώνα αγώνα αγώνες αγώνων αγώνες αγώνες'],
    ['ης-ες', 'ναύτης', 'ναύτης ναύτη ναύτη ναύτη ναύτες ναυτών ναύτες ναύτες'],
    ['έας-είς', 'γονέας', 'γονέας γονέα γονέα γονέα γονείς γονέων γονείς γονείς'],
    ['ης-εις', 'πήχης', 'πήχης πήχη πήχη πήχη πήχεις πήχεων πήχεις πήχεις'],
    ['ής-είς', 'ασθενής', 'ασθενής ασθενή ασθενή ασθενή ασθενείς ασθενών ασθενείς ασθενείς'],
    ['ας-άδες', 'ψαράς', 'ψαράς ψαρά ψαρά ψαρά ψαράδες ψαράδων ψαράδες ψαράδες'],
    ['ης-ηδες', 'νταής', 'νταής νταή νταή νταή νταήδες νταήδων νταήδες νταήδες'],
    ['ές-έδες', 'καφές', 'καφές καφέ καφέ καφέ καφέδες καφέδων καφέδες καφέδες'],
    ['η-ες', 'ψυχή', 'ψυχή ψυχής ψυχή ψυχή ψυχές ψυχών ψυχές ψυχές'],
    ['η-εις', 'δύναμη', 'δύναμη δύναμης δύναμη δύναμη δυνάμεις δυνάμεων δυνάμεις δυνάμεις'],
    ['ά-άδες', 'μαμά', 'μαμά μαμάς μαμά μαμά μαμάδες μαμάδων μαμάδες μαμάδες'],
    ['ώ-ούς', 'ηχώ', 'ηχώ ηχούς ηχώ ηχώ — — — —'],
    ['ι-ια', 'σπίτι', 'σπίτι σπιτιού σπίτι σπίτι σπίτια σπιτιών σπίτια σπίτια'],
    ['ι-για', 'τσάι', 'τσάι τσαγιού τσάι τσάι τσάγια τσαγιών τσάγια τσάγια'],
    ['υ-ια', 'βράδυ', 'βράδυ βραδιού βράδυ βράδυ βράδια βραδιών βράδια βράδια'],
    ['ύ-έα', 'οξύ', 'οξύ οξέος οξύ οξύ οξέα οξέων οξέα οξέα'],
    ['ος-η', 'έδαφος', 'έδαφος εδάφους έδαφος έδαφος εδάφη εδαφών εδάφη εδάφη'],
    ['α-ατα', 'κύμα', 'κύμα κύματος κύμα κύμα κύματα κυμάτων κύματα κύματα'],
    ['ο-ατα', 'δέσιμο', 'δέσιμο δεσίματος δέσιμο δέσιμο δεσίματα δεσιμάτων δεσίματα δεσίματα'],
    ['ς-τα', 'κρέας', 'κρέας κρέατος κρέας κρέας κρέατα κρεάτων κρέατα κρέατα'],
    ['ν-ντα', 'ον', 'ον όντος ον ον όντα όντων όντα όντα'],
  ])('declines the class %s', (className, headword, expectedForms) => {
    expect(formatCells(declineNoun(createNominal(headword, className)))).toBe(expectedForms);
  });

  it.each([
    ['fixed', 'σίδερο', 'ο-α', 'σίδερου σίδερων'],
    ['penult', 'πρόσωπο', 'ο-α', 'προσώπου προσώπων'],
    ['penult', 'φύλακας', 'ας-ες', 'φύλακα φυλάκων'],
    ['final', 'γυναίκα', 'α-ες', 'γυναίκας γυναικών'],
  ])(
    'applies the stress rule %s to the genitives of %s',
    (stress, headword, className, expectedForms) => {
      const cells = declineNoun(createNominal(headword, className, stress));

      expect(formatCells(selectCells(cells, { case: 'genitive' }))).toBe(expectedForms);
    },
  );

  it('takes the stem from a plural headword', () => {
    const cells = declineNoun(createNominal('γενέθλια', 'ο-α', 'penult', 'plural'));

    expect(formatCells(selectCells(cells, { case: 'genitive', number: 'plural' }))).toBe(
      'γενεθλίων',
    );
  });

  it('rejects a headword that does not fit its class', () => {
    expect(() => declineNoun(createNominal('πόλη', 'ος-οι'))).toThrow(
      '"πόλη" lacks the ending "-ος"',
    );
  });
});

describe('declineAdjective', () => {
  it.each([
    ['ος-η-ο', 'καλός', 'καλός καλοί καλή καλές καλό καλά'],
    ['ος-α-ο', 'νέος', 'νέος νέοι νέα νέες νέο νέα'],
    ['ος-ια-ο', 'φρέσκος', 'φρέσκος φρέσκοι φρέσκια φρέσκες φρέσκο φρέσκα'],
    ['ύς-ιά-ύ', 'βαθύς', 'βαθύς βαθιοί βαθιά βαθιές βαθύ βαθιά'],
    ['ύς-εία-ύ', 'ευρύς', 'ευρύς ευρείς ευρεία ευρείες ευρύ ευρέα'],
    ['ης-ης-ες', 'πλήρης', 'πλήρης πλήρεις πλήρης πλήρεις πλήρες πλήρη'],
    ['ης-α-ικο', 'τεμπέλης', 'τεμπέλης τεμπέληδες τεμπέλα τεμπέλες τεμπέλικο τεμπέλικα'],
    ['ων-ουσα-ον', 'παρών', 'παρών παρόντες παρούσα παρούσες παρόν παρόντα'],
    ['ων-ων-ον', 'μείζων', 'μείζων μείζονες μείζων μείζονες μείζον μείζονα'],
  ])('builds the nominatives of the class %s', (className, headword, expectedForms) => {
    const cells = declineAdjective(createNominal(headword, className));

    expect(formatCells(selectCells(cells, { case: 'nominative' }))).toBe(expectedForms);
  });
});
