import { overrideCells, type CaseTable, type GenderTables } from './caseTable';
import { NOUN_ENDINGS } from './nounEndings';

const { λόγος, δῶρον, τιμή, χώρα, νοῦς, συκῆ, μνᾶ, ὀστοῦν, περίπλους, νεώς } = NOUN_ENDINGS;

// The feminine of an adjective in -ος accents its genitive plural like the masculine (Smyth 287).
const FEMININE_IN_ETA = overrideCells(τιμή, { plural: { genitive: 'ων' } });
const FEMININE_IN_ALPHA = overrideCells(χώρα, { plural: { genitive: 'ων' } });

// Unlike a contracted noun, a contracted adjective uses its nominative as the vocative (Smyth 290).
const CONTRACTED = overrideCells(νοῦς, { singular: { vocative: 'οῦς' } });
const CONTRACTED_COMPOUND = overrideCells(περίπλους, { singular: { vocative: 'ους' } });

/** The tables that no noun has (Smyth 292–297, 333), each named after its nominative. */
// prettier-ignore
const ENDINGS = {
  ἀληθής: {
    singular: { nominative: 'ής',  genitive: 'οῦς', dative: 'εῖ',     accusative: 'ῆ',   vocative: 'ές' },
    plural:   { nominative: 'εῖς', genitive: 'ῶν',  dative: 'έσι(ν)', accusative: 'εῖς', vocative: 'εῖς' },
  },
  εὐώδης: {
    singular: { nominative: 'ης',  genitive: 'ους', dative: 'ει',     accusative: 'η',   vocative: 'ες' },
    plural:   { nominative: 'εις', genitive: 'ῶν',  dative: 'εσι(ν)', accusative: 'εις', vocative: 'εις' },
  },
  εὐδαίμων: {
    singular: { nominative: 'ων',   genitive: 'ονος', dative: 'ονι',    accusative: 'ονα',  vocative: 'ον' },
    plural:   { nominative: 'ονες', genitive: 'ονων', dative: 'οσι(ν)', accusative: 'ονας', vocative: 'ονες' },
  },
  ἡδύς: {
    singular: { nominative: 'ύς',  genitive: 'έος', dative: 'εῖ',     accusative: 'ύν',  vocative: 'ύ' },
    plural:   { nominative: 'εῖς', genitive: 'έων', dative: 'έσι(ν)', accusative: 'εῖς', vocative: 'εῖς' },
  },
  ἥμισυς: {
    singular: { nominative: 'υς',  genitive: 'εος', dative: 'ει',     accusative: 'υν',  vocative: 'υ' },
    plural:   { nominative: 'εις', genitive: 'εων', dative: 'εσι(ν)', accusative: 'εις', vocative: 'εις' },
  },
  ἡδεῖα: {
    singular: { nominative: 'εια',  genitive: 'ειᾱς', dative: 'ειᾳ',   accusative: 'ειαν', vocative: 'εια' },
    plural:   { nominative: 'ειαι', genitive: 'ειῶν', dative: 'ειαις', accusative: 'ειᾱς', vocative: 'ειαι' },
  },
  δίπους: {
    singular: { nominative: 'ους',  genitive: 'οδος', dative: 'οδι',    accusative: 'οδα / ουν', vocative: 'ους' },
    plural:   { nominative: 'οδες', genitive: 'οδων', dative: 'οσι(ν)', accusative: 'οδας',      vocative: 'οδες' },
  },
  τοιοῦτος: {
    singular: { nominative: 'οῦτος', genitive: 'ούτου', dative: 'ούτῳ',   accusative: 'οῦτον' },
    plural:   { nominative: 'οῦτοι', genitive: 'ούτων', dative: 'ούτοις', accusative: 'ούτους' },
  },
  τοιαύτη: {
    singular: { nominative: 'αύτη',  genitive: 'αύτης', dative: 'αύτῃ',   accusative: 'αύτην' },
    plural:   { nominative: 'αῦται', genitive: 'ούτων', dative: 'αύταις', accusative: 'αύτᾱς' },
  },
} satisfies Record<string, CaseTable>;

/** Returns the neuter of `masculine`, from the forms of its nominative, accusative and vocative. */
export function deriveNeuter(masculine: CaseTable, singular: string, plural: string): CaseTable {
  return overrideCells(masculine, {
    singular: { nominative: singular, accusative: singular, vocative: singular },
    plural: { nominative: plural, accusative: plural, vocative: plural },
  });
}

function createThreeEndings(
  masculine: CaseTable,
  feminine: CaseTable,
  neuterSingular: string,
  neuterPlural: string,
): Required<GenderTables> {
  return { m: masculine, f: feminine, n: deriveNeuter(masculine, neuterSingular, neuterPlural) };
}

function createTwoEndings(
  masculine: CaseTable,
  neuterSingular: string,
  neuterPlural: string,
): Required<GenderTables> {
  return createThreeEndings(masculine, masculine, neuterSingular, neuterPlural);
}

// -εα contracts to ᾱ after ε, and to ᾱ or η after ι and υ (Smyth 292 d).
const AFTER_EPSILON = overrideCells(ENDINGS.ἀληθής, { singular: { accusative: 'ᾶ' } });
const AFTER_IOTA = overrideCells(ENDINGS.ἀληθής, { singular: { accusative: 'ᾶ / ῆ' } });
const RECESSIVE_IN_ES = overrideCells(ENDINGS.εὐώδης, { plural: { genitive: 'ων / ῶν' } });
const COMPARATIVE = overrideCells(ENDINGS.εὐδαίμων, {
  singular: { accusative: 'ονα / ω' },
  plural: { nominative: 'ονες / ους', accusative: 'ονας / ους', vocative: 'ονες / ους' },
});

/** The endings of each class whose stem follows from the nominative. A model word names the class. */
export const ADJECTIVE_ENDINGS = {
  ἀγαθός: { m: λόγος, f: FEMININE_IN_ETA, n: δῶρον },
  ἄξιος: { m: λόγος, f: FEMININE_IN_ALPHA, n: δῶρον },
  ἄδικος: { m: λόγος, f: λόγος, n: δῶρον },
  χρυσοῦς: { m: CONTRACTED, f: συκῆ, n: ὀστοῦν },
  ἀργυροῦς: { m: CONTRACTED, f: μνᾶ, n: ὀστοῦν },
  εὔνους: createTwoEndings(CONTRACTED_COMPOUND, 'ουν', 'οα'),
  ἵλεως: createTwoEndings(νεώς, 'ω̆ν', 'α'),
  ἀληθής: createTwoEndings(ENDINGS.ἀληθής, 'ές', 'ῆ'),
  ἐνδεής: createTwoEndings(AFTER_EPSILON, 'ές', 'ᾶ'),
  ὑγιής: createTwoEndings(AFTER_IOTA, 'ές', 'ᾶ / ῆ'),
  εὐώδης: createTwoEndings(ENDINGS.εὐώδης, 'ες', 'η'),
  συνήθης: createTwoEndings(RECESSIVE_IN_ES, 'ες', 'η'),
  εὐδαίμων: createTwoEndings(ENDINGS.εὐδαίμων, 'ον', 'ονα'),
  μεγαλόφρων: createTwoEndings(ENDINGS.εὐδαίμων, 'ον', 'ονα'),
  βελτίων: createTwoEndings(COMPARATIVE, 'ον', 'ονα / ω'),
  δίπους: createTwoEndings(ENDINGS.δίπους, 'ουν', 'οδα'),
  δίπηχυς: createTwoEndings(ENDINGS.ἥμισυς, 'υ', 'η / εα'),
  ἡδύς: createThreeEndings(ENDINGS.ἡδύς, ENDINGS.ἡδεῖα, 'ύ', 'έα'),
  ἥμισυς: createThreeEndings(ENDINGS.ἥμισυς, ENDINGS.ἡδεῖα, 'υ', 'εα'),
  αὐτός: createThreeEndings(λόγος, FEMININE_IN_ETA, 'ο', 'α'),
  τοιοῦτος: createThreeEndings(ENDINGS.τοιοῦτος, ENDINGS.τοιαύτη, 'οῦτον / οῦτο', 'αῦτα'),
} satisfies Record<string, Required<GenderTables>>;

/** In these classes the accent recedes past its syllable in the nominative: εὐδαίμων, εὔδαιμον. */
export const RECESSIVE_CLASSES: readonly string[] = ['συνήθης', 'εὐδαίμων', 'βελτίων'];
