import type { Sense } from '@/lib/lexicon/definitions';

import { selectCandidate, type Candidate, type MatchKind } from '../selectCandidate';
import { applySpellingRules, type SpellingRule } from '../spellingRules';
import type { Dictionary, EntryReference, LemmaQuery } from '../types';
import { createMentionFinder } from './mentions';
import { parsePage, type WordSection } from './parsePage';

/** From the lexicon's headword to the titles under which Wiktionary may list the same verb. */
const VERB_TITLE_RULES: SpellingRule[] = [
  [/άω$/, 'ώ'],
  [/ώ$/, 'άω'],
  [/άμαι$/, 'ούμαι'],
  [/ω$/, 'ομαι'],
  [/ει$/, 'ω'],
];

/** A sense that only names a base word, as in "diminutive of σπίτι". */
const BARE_DERIVATION_PATTERN = /^[a-z ]+ of (\p{Script=Greek}+)$/u;

function matchesGrammar(section: WordSection, { partOfSpeech, gender }: LemmaQuery): boolean {
  const matchesGender =
    gender === null || section.genders.length === 0 || section.genders.includes(gender);
  return section.partsOfSpeech.includes(partOfSpeech) && matchesGender;
}

/** Joins the sections of one word, such as those for its uses as an adverb and a preposition. */
function getHomographSenses(
  sections: WordSection[],
  homograph: number,
  lemma: LemmaQuery,
): Sense[] {
  return sections
    .filter((section) => section.homograph === homograph && matchesGrammar(section, lemma))
    .flatMap((section) => section.senses)
    .filter(
      (sense, index, senses) => senses.findIndex(({ text }) => text === sense.text) === index,
    );
}

/** Returns one candidate for each word on a page, and one for each section of another grammar. */
function createCandidates(
  sections: WordSection[],
  lemma: LemmaQuery,
  matchKind: MatchKind,
): Candidate[] {
  const homographs = [...new Set(sections.map((section) => section.homograph))];
  const matchingCandidates = homographs.map((homograph): Candidate => ({
    senses: getHomographSenses(sections, homograph, lemma),
    matchKind,
    hasGrammarConflict: false,
  }));
  const conflictingCandidates = sections
    .filter((section) => !matchesGrammar(section, lemma))
    .map(({ senses }): Candidate => ({ senses, matchKind: 'tentative', hasGrammarConflict: true }));
  return [...matchingCandidates, ...conflictingCandidates];
}

/** `pages` maps a page title to its wikitext. */
export function createWiktionaryDictionary(pages: Record<string, string>): Dictionary {
  const findMentions = createMentionFinder(pages);
  const readSections = (title: string): WordSection[] => parsePage(pages[title] ?? '');

  function findPageSenses(lemma: LemmaQuery): Sense[] {
    const ownSections = readSections(lemma.headword);
    const synonymTitles = ownSections
      .filter((section) => matchesGrammar(section, lemma))
      .flatMap((section) => section.synonymTargets);
    const readCandidates = (titles: string[], matchKind: MatchKind): Candidate[] =>
      titles.flatMap((title) => createCandidates(readSections(title), lemma, matchKind));
    const candidates = [
      ...createCandidates(ownSections, lemma, 'direct'),
      ...readCandidates([...lemma.alternativeHeadwords, ...synonymTitles], 'indirect'),
      ...readCandidates(applySpellingRules([lemma.headword], VERB_TITLE_RULES), 'tentative'),
    ];
    return selectCandidate(candidates, lemma.gloss);
  }

  function findMentionedSenses({ headword, gloss }: LemmaQuery): Sense[] {
    const candidates = findMentions(headword).map((text): Candidate => ({
      senses: [{ level: 1, text }],
      matchKind: 'tentative',
      hasGrammarConflict: false,
    }));
    return selectCandidate(candidates, gloss);
  }

  /** Spells out the headword for "~", and translates the base word of a bare derivation. */
  function completeSense({ level, text }: Sense, { headword }: LemmaQuery): Sense {
    const baseWord = BARE_DERIVATION_PATTERN.exec(text)?.[1];
    const baseSense = baseWord === undefined ? undefined : readSections(baseWord)[0]?.senses[0];
    const suffix = baseSense ? ` “${baseSense.text.replace(/ ?\(.*?\)/g, '').trim()}”` : '';
    return { level, text: text.replaceAll('~', headword) + suffix };
  }

  return {
    findSenses(lemma: LemmaQuery): Sense[] {
      const pageSenses = findPageSenses(lemma).map((sense) => completeSense(sense, lemma));
      return pageSenses.length > 0 ? pageSenses : findMentionedSenses(lemma);
    },
    getSenses({ headword, homograph }: EntryReference, lemma: LemmaQuery): Sense[] {
      const senses = getHomographSenses(readSections(headword), homograph, lemma);
      return senses.map((sense) => completeSense(sense, lemma));
    },
  };
}
