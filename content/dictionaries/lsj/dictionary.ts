import type { Gender } from '@/lib/grammar/features';

import { measureSenseOverlap, selectCandidate, type Candidate } from '../selectCandidate';
import { applySpellingRules } from '../spellingRules';
import type { Dictionary, LemmaQuery } from '../types';
import { createEntryIndex, type EntryIndex, type RawEntry } from './entryIndex';
import { ACTIVE_LABEL, ADVERB_LABEL, NOUN_LABEL } from './labels';
import { createOutline, readSenses, type LabeledSense } from './outline';
import { parseEntry, type LsjEntry } from './parseEntry';
import { ACTIVE_VOICE_RULES, DIALECT_RULES } from './spellings';

const ARTICLES: Record<Gender, string[]> = { m: ['ὁ', 'οἱ'], f: ['ἡ', 'αἱ'], n: ['τό', 'τά'] };
const ARTICLE_PATTERN = /(?<=^|[ ,])(?:ὁ|ἡ|τό|οἱ|αἱ|τά)(?= ?[,:;]| [a-z]|$)/g;

/** A reference to the entry that has the senses, such as "v. πράσσω" or "Att. for θάλασσα". */
const REFERENCE_PATTERN =
  /(?:=|\bv\.(?: sub)?|\bfor|\bof|\bfrom) ?(\p{Script=Greek}[\p{Script=Greek}\p{M}]+|foreg\.|sq\.)/u;

function findReferencedEntries(
  entryIndex: EntryIndex,
  rawEntry: RawEntry,
  entry: LsjEntry,
): RawEntry[] {
  const [opening = ''] = `${entry.preamble} ${entry.sections[0]?.markedText ?? ''}`.split('‹', 1);
  const target = REFERENCE_PATTERN.exec(opening)?.[1];
  const { index } = rawEntry;
  if (target === 'foreg.') return entryIndex.entries.slice(index - 1, index);
  if (target === 'sq.') return entryIndex.entries.slice(index + 1, index + 2);
  return target === undefined ? [] : entryIndex.findByHeadword(target);
}

/** LSJ marks a noun, and only a noun, by the article that follows its headword. */
function hasGrammarConflict({ preamble }: LsjEntry, { partOfSpeech, gender }: LemmaQuery): boolean {
  const articles: string[] = preamble.match(ARTICLE_PATTERN) ?? [];
  if (partOfSpeech !== 'noun') return partOfSpeech !== 'article' && articles.length > 0;
  return !articles.some((article) => gender === null || ARTICLES[gender].includes(article));
}

/** Tells whether a sense in another word's entry is labeled as belonging to `lemma`. */
function isSenseOfDerivedLemma({ labels }: LabeledSense, lemma: LemmaQuery): boolean {
  if (lemma.partOfSpeech === 'other') return labels.wordClass === ADVERB_LABEL;
  if (lemma.partOfSpeech === 'noun') return labels.wordClass === NOUN_LABEL;
  return lemma.headword.endsWith('μαι') && (labels.voice ?? ACTIVE_LABEL) !== ACTIVE_LABEL;
}

function readEntrySenses(entry: LsjEntry, lemma: LemmaQuery): LabeledSense[] {
  const preambleSection = { depth: 1, number: '', markedText: entry.preamble };
  const senses = readSenses([preambleSection, ...entry.sections]);
  return senses.map(({ labels, ...sense }) => ({
    ...sense,
    labels: {
      ...labels,
      // With other words, "Act." and "Pass." describe a meaning, not a voice.
      voice: lemma.partOfSpeech === 'verb' ? labels.voice : undefined,
    },
  }));
}

function createCandidate(entry: LsjEntry, lemma: LemmaQuery, isIndirect: boolean): Candidate {
  const senses = readEntrySenses(entry, lemma);
  const fullOutline = createOutline(senses);
  const derivedOutline = createOutline(
    senses.filter((sense) => isSenseOfDerivedLemma(sense, lemma)),
  );
  const usesDerivedOutline =
    isIndirect &&
    derivedOutline.length > 0 &&
    (measureSenseOverlap(lemma.gloss, derivedOutline) > 0 ||
      measureSenseOverlap(lemma.gloss, fullOutline) === 0);
  return {
    senses: usesDerivedOutline ? derivedOutline : fullOutline,
    isIndirect,
    hasGrammarConflict: hasGrammarConflict(entry, lemma),
  };
}

export function createLsjDictionary(xmlFiles: string[]): Dictionary {
  const entryIndex = createEntryIndex(xmlFiles);

  function readCandidates(rawEntry: RawEntry, lemma: LemmaQuery, isIndirect: boolean): Candidate[] {
    const entry = parseEntry(rawEntry.xml);
    const candidate = createCandidate(entry, lemma, isIndirect);
    if (measureSenseOverlap(lemma.gloss, candidate.senses) > 0) return [candidate];
    if (candidate.senses.length > 0 && entry.sections[0]?.markedText.includes('‹'))
      return [candidate];
    return [
      candidate,
      ...findReferencedEntries(entryIndex, rawEntry, entry).map(({ xml }) =>
        createCandidate(parseEntry(xml), lemma, true),
      ),
    ];
  }

  return {
    findSenses(lemma, entryName) {
      const headwords = [lemma.headword, ...lemma.alternativeHeadwords];
      const spellings = [
        ...new Set([...headwords, ...applySpellingRules(headwords, DIALECT_RULES)]),
      ];
      const directEntries = spellings.flatMap(entryIndex.findByHeadword);
      const indirectEntries = [
        ...applySpellingRules(spellings, ACTIVE_VOICE_RULES).flatMap(entryIndex.findByHeadword),
        ...spellings.flatMap(entryIndex.findByVariant),
      ].filter((rawEntry) => !directEntries.includes(rawEntry));
      const candidates = [
        ...directEntries.flatMap((rawEntry) => readCandidates(rawEntry, lemma, false)),
        ...indirectEntries.flatMap((rawEntry) => readCandidates(rawEntry, lemma, true)),
      ];
      return selectCandidate(candidates, lemma.gloss);
    },
  };
}
