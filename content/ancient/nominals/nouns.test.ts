import { listCaseForms } from './caseTable';
import { declineNoun } from './nouns';

function listForms(inflectionClass, nominative, stem = '') {
  return listCaseForms(declineNoun({ inflectionClass, nominative, stem, number: 'singular' }));
}

function joinTexts(forms) {
  return forms.map((form) => form.text).join(' ');
}

it.each([
  ['τιμή', 'τῑμή', 'τιμή τιμῆς τιμῇ τιμήν τιμή τιμαί τιμῶν τιμαῖς τιμάς τιμαί'],
  ['τιμή', 'νῑ́κη', 'νίκη νίκης νίκῃ νίκην νίκη νῖκαι νικῶν νίκαις νίκας νῖκαι'],
  ['χώρα', 'χώρᾱ', 'χώρα χώρας χώρᾳ χώραν χώρα χῶραι χωρῶν χώραις χώρας χῶραι'],
  ['μοῖρα', 'μοῖρα', 'μοῖρα μοίρας μοίρᾳ μοῖραν μοῖρα μοῖραι μοιρῶν μοίραις μοίρας μοῖραι'],
  ['θάλαττα', 'δόξα', 'δόξα δόξης δόξῃ δόξαν δόξα δόξαι δοξῶν δόξαις δόξας δόξαι'],
  ['πολίτης', 'κριτής', 'κριτής κριτοῦ κριτῇ κριτήν κριτά κριταί κριτῶν κριταῖς κριτάς κριταί'],
  ['νεανίας', 'ταμίᾱς', 'ταμίας ταμίου ταμίᾳ ταμίαν ταμία ταμίαι ταμιῶν ταμίαις ταμίας ταμίαι'],
  ['μνᾶ', 'μνᾶ', 'μνᾶ μνᾶς μνᾷ μνᾶν μνᾶ μναῖ μνῶν μναῖς μνᾶς μναῖ'],
  ['λόγος', 'ὁδός', 'ὁδός ὁδοῦ ὁδῷ ὁδόν ὁδέ ὁδοί ὁδῶν ὁδοῖς ὁδούς ὁδοί'],
  ['δῶρον', 'ζῷον', 'ζῷον ζῴου ζῴῳ ζῷον ζῷον ζῷα ζῴων ζῴοις ζῷα ζῷα'],
  ['νοῦς', 'νοῦς', 'νοῦς νοῦ νῷ νοῦν νοῦ νοῖ νῶν νοῖς νοῦς νοῖ'],
  ['νεώς', 'νεώς', 'νεώς νεώ νεῴ νεών νεώς νεῴ νεών νεῴς νεώς νεῴ'],
  ['γένος', 'τεῖχος', 'τεῖχος τείχους τείχει τεῖχος τεῖχος τείχη τειχῶν τείχεσι τείχη τείχη'],
  ['γέρας', 'γέρας', 'γέρας γέρως γέρᾳ γέρας γέρας γέρα γερῶν γέρασι γέρα γέρα'],
  ['πόλις', 'πρᾶξις', 'πρᾶξις πράξεως πράξει πρᾶξιν πρᾶξι πράξεις πράξεων πράξεσι πράξεις πράξεις'],
  ['ἰχθύς', 'ἰχθῡ́ς', 'ἰχθύς ἰχθύος ἰχθύϊ ἰχθύν ἰχθύ ἰχθύες ἰχθύων ἰχθύσι ἰχθῦς ἰχθύες'],
  ['βασιλεύς', 'ἱππεύς', 'ἱππεύς ἱππέως ἱππεῖ ἱππέα ἱππεῦ ἱππεῖς ἱππέων ἱππεῦσι ἱππέας ἱππεῖς'],
  ['πειθώ', 'πειθώ', 'πειθώ πειθοῦς πειθοῖ πειθώ πειθοῖ'],
])('declines a noun like %s from its nominative %s', (inflectionClass, nominative, expected) => {
  expect(joinTexts(listForms(inflectionClass, nominative))).toBe(expected);
});

it.each([
  ['φύλαξ', 'κῆρυξ', 'κήρῡκ', 'κῆρυξ κήρυκος κήρυκι κήρυκα κῆρυξ'],
  ['δαίμων', 'γέρων', 'γέροντ', 'γέρων γέροντος γέροντι γέροντα γέρον'],
  ['ἐλπίς', 'ἐλπίς', 'ἐλπίδ', 'ἐλπίς ἐλπίδος ἐλπίδι ἐλπίδα ἐλπί'],
  ['χάρις', 'ἔρις', 'ἔριδ', 'ἔρις ἔριδος ἔριδι ἔριν ἔρι'],
  ['σῶμα', 'ὄνομα', 'ὀνόματ', 'ὄνομα ὀνόματος ὀνόματι ὄνομα ὄνομα'],
])(
  'declines the singular of a consonant stem like %s',
  (inflectionClass, nominative, stem, expected) => {
    expect(joinTexts(listForms(inflectionClass, nominative, stem).slice(0, 5))).toBe(expected);
  },
);

it('accents the genitive and dative endings of a stem of one syllable', () => {
  expect(joinTexts(listForms('φύλαξ', 'αἴξ', 'αἴγ'))).toBe(
    'αἴξ αἰγός αἰγί αἶγα αἴξ αἶγες αἰγῶν αἰξί αἶγας αἶγες',
  );
});

it.each([
  ['φλέψ', 'φλέβ', 'φλεψί'],
  ['νύξ', 'νύκτ', 'νυξί'],
  ['φάλαγξ', 'φάλαγγ', 'φάλαγξι'],
  ['ὀδούς', 'ὀδόντ', 'ὀδοῦσι'],
  ['ἀνδριᾱ́ς', 'ἀνδριάντ', 'ἀνδριᾶσι'],
  ['ἀγών', 'ἀγών', 'ἀγῶσι'],
  ['θήρ', 'θήρ', 'θηρσί'],
])('joins the stem of %s to the σ of the dative plural', (nominative, stem, expected) => {
  expect(listForms('φύλαξ', nominative, stem)).toContainEqual(
    expect.objectContaining({ features: { case: 'dative', number: 'plural' }, text: expected }),
  );
});

it('rejects a nominative that does not fit its class', () => {
  expect(() => listForms('λόγος', 'τῑμή')).toThrow('"τῑμή" does not have the ending -ος');
});

it('rejects a consonant stem without an accent', () => {
  expect(() => listForms('φύλαξ', 'φύλαξ', 'φυλακ')).toThrow('expected an accented stem');
});

it('rejects an unknown class', () => {
  expect(() => listForms('λύω', 'λόγος')).toThrow('unknown noun class "λύω"');
});
