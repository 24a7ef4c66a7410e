import { composeFormGloss } from '@/lib/glosses/composeFormGloss';
import { FEATURE_NAMES, FEATURE_VALUES } from '@/lib/grammar/features';

import { deriveGlossInflections } from './deriveGlossInflections';
import { removeGrammarLabels } from './glossColumns';

/** Parses feature values separated by spaces, such as "aorist active third plural". */
function parseFeatures(description) {
  const findName = (value) => FEATURE_NAMES.find((name) => FEATURE_VALUES[name].includes(value));
  const values = description.split(' ').filter(Boolean);
  return Object.fromEntries(values.map((value) => [findName(value), value]));
}

const ACTIVE_CELLS = ['present active', 'future active', 'aorist active', 'perfect active'];
const verb = (gloss, columns) => ({ partOfSpeech: 'verb', gloss, cells: ACTIVE_CELLS, ...columns });
const nominal = (partOfSpeech, gloss, columns) => ({
  partOfSpeech,
  gloss,
  cells: ['nominative', 'nominative comparative'],
  ...columns,
});

const LEXICON = {
  modern: {
    ακούω: verb('hear', { otherGlosses: 'imperative=listen' }),
    βρέχει: verb('rain', { usage: 'impersonal intransitive' }),
    βρίσκω: verb('find', { otherGlosses: 'passive=be located; passivePerfective=be found' }),
    γνωρίζω: verb('know', { usage: 'stative', otherGlosses: 'perfective=meet' }),
    γράφω: verb('write'),
    έρχομαι: verb('come', { usage: 'intransitive' }),
    θυμάμαι: verb('remember', { usage: 'stative' }),
    κοιμάμαι: verb('sleep', { usage: 'intransitive', otherGlosses: 'participle=be asleep' }),
    μπορώ: verb('be able'),
    πρέπει: verb('be necessary', { usage: 'impersonal' }),
    σηκώνω: verb('lift', { otherGlosses: 'passive=get up' }),
    στέκομαι: verb('stand', { usage: 'intransitive', otherGlosses: 'imperative=wait' }),
    φοβάμαι: verb('be afraid'),
    αυτός: nominal('pronoun', 'he, this'),
    γνωστός: nominal('adjective', 'known'),
    εγώ: nominal('pronoun', 'I'),
    ένας: nominal('article', 'a'),
    καλός: nominal('adjective', 'good'),
    κύριος: nominal('noun', 'gentleman, sir (voc.)'),
    φίλος: nominal('noun', 'friend'),
    χθεσινός: nominal('adjective', "yesterday's"),
  },
  ancient: {
    αἰτιάομαι: verb('accuse', {
      cells: ['present mediopassive', 'aorist middle', 'aorist passive'],
    }),
    ἀκούω: verb('hear', { cells: ['present active', 'future middle', 'aorist active'] }),
    ἀπολογέομαι: verb('defend oneself'),
    βούλομαι: verb('want', { usage: 'stative' }),
    γιγνώσκω: verb("make up one's mind"),
    δεῖ: verb('be necessary', { usage: 'impersonal' }),
    εἶμι: verb('go', { usage: 'intransitive futurate' }),
    ἐπιτελέω: verb('carry out'),
    ἵστημι: verb('set up', { otherGlosses: 'secondAorist=stand; perfect=stand' }),
    λύω: verb('loosen'),
    οἶδα: verb('know', { cells: ['perfect active'] }),
    πείθω: verb('persuade', { otherGlosses: 'middle=obey; secondPerfect=trust' }),
    τιμάω: verb('honor', { otherGlosses: 'futureMiddle=be honored; aoristMiddle=estimate' }),
    ψεύδω: verb('deceive', { otherGlosses: 'middle=tell lies; perfectMiddle=be deceived' }),
    στρατεύω: verb('campaign', { usage: 'intransitive' }),
    φοβέομαι: verb('be afraid'),
    ἀνήρ: nominal('noun', 'man'),
    ἀξιέπαινος: nominal('adjective', 'worthy of praise'),
    αὐτός: nominal('pronoun', 'self, same'),
    κρείττων: nominal('adjective', 'stronger'),
    ἐγώ: nominal('pronoun', 'I'),
    ἱερός: nominal('adjective', 'holy'),
    καί: nominal('other', 'and, also', { cells: [''] }),
    καλός: nominal('adjective', 'beautiful'),
    λόγος: nominal('noun', 'word, reason'),
    ὁ: nominal('article', 'the'),
    ὅς: nominal('pronoun', 'who, which'),
    ὅσπερ: nominal('pronoun', 'the very one who'),
    οὗτος: nominal('pronoun', 'this'),
    παῖς: nominal('noun', 'child'),
    πᾶς: nominal('adjective', 'all, every'),
    πολύς: nominal('adjective', 'much, many'),
    πρέσβυς: nominal('noun', 'old man, ambassadors (pl.)'),
    ῥάκος: nominal('noun', 'piece of cloth'),
    τίς: nominal('pronoun', 'who, what'),
    τοιοῦτος: nominal('pronoun', 'such, of this kind'),
    τριακόσιοι: nominal('adjective', 'three hundred'),
    χρυσός: nominal('noun', 'gold', { usage: 'mass' }),
  },
};

function deriveInflections(headword, { cells, ...columns }) {
  return deriveGlossInflections(
    { headword, usage: '', otherGlosses: '', ...columns },
    cells.map(parseFeatures),
  );
}

function glossForm(language, headword, description) {
  const storedJson = JSON.stringify(deriveInflections(headword, LEXICON[language][headword]));
  return composeFormGloss(JSON.parse(storedJson), parseFeatures(description), language);
}

describe('Modern form glosses', () => {
  it.each([
    ['γράφω', 'aorist indicative active third plural', 'they wrote'],
    ['γράφω', 'futureContinuous indicative active first plural', 'we will be writing'],
    ['γράφω', 'futureContinuous indicative passive third plural', 'they will be written'],
    ['κοιμάμαι', 'perfect participle passive nominative singular m', 'asleep'],
    ['γράφω', 'aorist indicative passive third singular', 'he/she/it was written'],
    ['γράφω', 'present indicative active third singular', 'he/she/it writes'],
    ['γράφω', 'imperfect indicative passive third plural', 'they were being written'],
    ['γράφω', 'pluperfect indicative active first singular', 'I had written'],
    ['γράφω', 'futurePerfect indicative passive third plural', 'they will have been written'],
    ['γράφω', 'present conditional active first singular', 'I would write'],
    ['γράφω', 'perfect conditional active first singular', 'I would have written'],
    ['γράφω', 'aorist subjunctive active first plural', '(that) we may write'],
    ['γράφω', 'aorist imperative active second singular', 'write!'],
    ['γράφω', 'present participle active', 'writing'],
    ['γράφω', 'perfect participle active', 'having written'],
    ['γράφω', 'perfect participle passive nominative singular m', 'written'],
    ['γράφω', 'perfect participle passive genitive plural m', 'of the written ones'],
    ['φοβάμαι', 'perfect participle passive nominative singular m', 'afraid'],
    ['έρχομαι', 'present indicative passive first singular', 'I come'],
    ['σηκώνω', 'aorist indicative passive first singular', 'I got up'],
    ['θυμάμαι', 'present indicative passive second singular', 'you remember'],
    ['μπορώ', 'present indicative active third singular', 'he/she/it can'],
    ['μπορώ', 'imperfect indicative active first singular', 'I could'],
    ['μπορώ', 'future indicative active first singular', 'I will be able to'],
    ['πρέπει', 'present indicative active third singular', 'it is necessary'],
    ['βρέχει', 'imperfect indicative active third singular', 'it was raining'],
    ['γνωρίζω', 'imperfect indicative active first singular', 'I knew'],
    ['γνωρίζω', 'aorist indicative active first singular', 'I met'],
    ['ακούω', 'present imperative active second singular', 'listen!'],
    ['στέκομαι', 'aorist imperative passive second singular', 'wait!'],
    ['βρίσκω', 'present indicative passive first singular', 'I am located'],
    ['βρίσκω', 'aorist indicative passive first singular', 'I was found'],
    ['καλός', 'nominative plural f', 'good ones'],
    ['καλός', 'nominative plural n', 'good ones'],
    ['καλός', 'nominative singular m comparative', 'better one'],
    ['καλός', 'nominative singular m superlative', 'very good one'],
    ['γνωστός', 'nominative plural m comparative', 'better known ones'],
    ['χθεσινός', 'genitive singular f', "of yesterday's"],
    ['αυτός', 'nominative singular n', 'it, this'],
    ['αυτός', 'genitive plural m', 'of them, of these'],
    ['αυτός', 'accusative plural m weak', 'them'],
    ['αυτός', 'genitive plural m weak', 'their, to them'],
    ['φίλος', 'vocative singular', 'friend!'],
    ['κύριος', 'vocative singular', 'sir!'],
    ['κύριος', 'vocative plural', 'gentlemen!'],
    ['εγώ', 'genitive singular weak', 'my, to me'],
    ['ένας', 'genitive singular f', 'of a'],
  ])('glosses %s, %s as "%s"', (headword, description, expected) => {
    expect(glossForm('modern', headword, description)).toBe(expected);
  });
});

describe('Ancient form glosses', () => {
  it.each([
    ['βούλομαι', 'imperfect indicative mediopassive third plural', 'they wanted'],
    ['βούλομαι', 'aorist indicative passive first singular', 'I wanted'],
    ['φοβέομαι', 'aorist indicative passive third singular', 'he/she/it was afraid'],
    ['οἶδα', 'perfect indicative active first singular', 'I know'],
    ['οἶδα', 'pluperfect indicative active first singular', 'I knew'],
    ['οἶδα', 'perfect participle active nominative singular m', 'knowing'],
    ['λύω', 'aorist subjunctive active first plural', 'let us loosen'],
    ['λύω', 'aorist infinitive active', 'to loosen'],
    ['λύω', 'aorist participle passive nominative singular m', 'having been loosened'],
    ['λύω', 'present subjunctive active second singular', '(that) you may loosen'],
    ['λύω', 'present optative active third plural', 'they might loosen'],
    ['λύω', 'present participle active genitive singular m', 'of the one loosening'],
    ['λύω', 'present indicative mediopassive first singular', 'I am loosened'],
    ['λύω', 'aorist indicative middle first plural', 'we loosened (for ourselves)'],
    ['λύω', 'present imperative active third plural', 'let them loosen'],
    ['λύω', 'future participle active dative plural f', 'to the ones about to loosen'],
    ['λύω', 'aorist participle passive genitive plural n', 'of the things having been loosened'],
    ['λύω', 'present participle active genitive plural n', 'of the ones loosening'],
    ['δεῖ', 'present participle active genitive plural n', 'of the things being necessary'],
    ['λύω', 'perfect infinitive mediopassive', 'to have been loosened'],
    ['εἶμι', 'present indicative active third plural', 'they will go'],
    ['εἶμι', 'imperfect indicative active first singular', 'I was going'],
    ['εἶμι', 'present infinitive active', 'to go'],
    ['ἀκούω', 'future indicative middle first singular', 'I will hear'],
    ['αἰτιάομαι', 'aorist indicative middle first singular', 'I accused'],
    ['αἰτιάομαι', 'aorist indicative passive first singular', 'I was accused'],
    ['πείθω', 'present indicative mediopassive first singular', 'I obey'],
    ['πείθω', 'aorist indicative passive first singular', 'I was persuaded'],
    ['πείθω', 'perfect indicative active first singular secondPerfect', 'I trust'],
    ['ἵστημι', 'aorist indicative active first singular', 'I set up'],
    ['ἵστημι', 'aorist indicative active first singular secondAorist', 'I stood'],
    ['ἵστημι', 'perfect indicative active third singular', 'he/she/it stands'],
    ['ἵστημι', 'futurePerfect indicative mediopassive first singular', 'I will stand'],
    ['τιμάω', 'future indicative middle first singular', 'I will be honored'],
    ['τιμάω', 'aorist indicative middle first singular', 'I estimated'],
    ['ψεύδω', 'perfect indicative mediopassive first singular', 'I have been deceived'],
    ['στρατεύω', 'present indicative mediopassive first singular', 'I campaign'],
    [
      'ἐπιτελέω',
      'perfect indicative mediopassive third singular',
      'he/she/it has been carried out',
    ],
    ['ἀπολογέομαι', 'aorist imperative middle second plural', 'defend yourselves!'],
    ['ἀπολογέομαι', 'present participle mediopassive nominative singular f', 'defending herself'],
    ['γιγνώσκω', 'aorist indicative active first singular', 'I made up my mind'],
    ['ἀνήρ', 'genitive plural', 'of the men'],
    ['ἀνήρ', 'vocative plural', 'O men'],
    ['παῖς', 'dative plural', 'to the children'],
    ['λόγος', 'accusative plural', 'words'],
    ['ῥάκος', 'nominative plural', 'pieces of cloth'],
    ['πρέσβυς', 'accusative singular', 'old man'],
    ['πρέσβυς', 'genitive plural', 'of the ambassadors'],
    ['χρυσός', 'genitive plural', 'of the gold'],
    ['ἱερός', 'dative singular f', 'to the holy one'],
    ['ἱερός', 'accusative plural n', 'holy things'],
    ['τοιοῦτος', 'accusative plural n', 'such things'],
    ['τοιοῦτος', 'accusative plural m', 'such ones'],
    ['ἱερός', 'genitive plural m superlative', 'of the holiest ones'],
    ['καλός', 'nominative singular m comparative', 'more beautiful one'],
    ['ἀξιέπαινος', 'genitive plural m', 'of the ones worthy of praise'],
    ['ὁ', 'genitive plural m', 'of the'],
    ['ἐγώ', 'dative singular', 'to me'],
    ['ἐγώ', 'accusative plural', 'us'],
    ['αὐτός', 'nominative singular m', 'he himself'],
    ['αὐτός', 'genitive singular m', 'of him'],
    ['αὐτός', 'accusative plural m', 'them'],
    ['αὐτός', 'dative singular f', 'to her'],
    ['ὅσπερ', 'nominative plural n', 'the very things that'],
    ['κρείττων', 'nominative singular m superlative', 'strongest one'],
    ['οὗτος', 'genitive plural n', 'of these'],
    ['ὅς', 'dative singular f', 'to whom'],
    ['ὅς', 'nominative singular n', 'which'],
    ['τίς', 'accusative singular n', 'what'],
    ['πᾶς', 'genitive plural m', 'of all'],
    ['πολύς', 'dative plural m', 'to many'],
    ['πολύς', 'genitive plural m comparative', 'of more'],
    ['τριακόσιοι', 'genitive plural m', 'of three hundred'],
    ['καί', '', 'and, also'],
  ])('glosses %s, %s as "%s"', (headword, description, expected) => {
    expect(glossForm('ancient', headword, description)).toBe(expected);
  });
});

describe('gloss columns', () => {
  it.each([
    [{ usage: 'transitive' }, 'invalid usage "transitive"'],
    [{ otherGlosses: 'future=go' }, 'invalid otherGlosses "future=go"'],
  ])('rejects %j', (columns, expected) => {
    expect(() => deriveInflections('λύω', verb('loosen', columns))).toThrow(expected);
  });

  it.each([
    ['with (+ gen.), after (+ acc.)', 'with, after'],
    ['thing, money (pl.)', 'thing, money'],
    ['gentleman, sir (voc.)', 'gentleman, sir'],
  ])('removes the grammatical labels of "%s"', (gloss, expected) => {
    expect(removeGrammarLabels(gloss)).toBe(expected);
  });
});
