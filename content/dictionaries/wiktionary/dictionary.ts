import { selectCandidate, type Candidate } from '../selectCandidate';
import { applySpellingRules, type SpellingRule } from '../spellingRules';
import type { Dictionary, LemmaQuery } from '../types';
import { parsePage, type WordSection } from './parsePage';

/** From the lexicon's headword to the titles under which Wiktionary may list the same verb. */
const VERB_TITLE_RULES: SpellingRule[] = [
  [/άω$/, 'ώ'],
  [/ώ$/, 'άω'],
  [/άμαι$/, 'ούμαι'],
];

function matchesGrammar(section: WordSection, { partOfSpeech, gender }: LemmaQuery): boolean {
  const matchesGender =
    gender === null || section.genders.length === 0 || section.genders.includes(gender);
  return section.partsOfSpeech.includes(partOfSpeech) && matchesGender;
}

/** Returns one candidate for each word on a page, and one for each section of another grammar. */
function createCandidates(
  sections: WordSection[],
  lemma: LemmaQuery,
  isIndirect: boolean,
): Candidate[] {
  const matchingSections = sections.filter((section) => matchesGrammar(section, lemma));
  const otherSections = sections.filter((section) => !matchesGrammar(section, lemma));
  const etymologyIndexes = new Set(matchingSections.map((section) => section.etymologyIndex));
  const outlines = [...etymologyIndexes].map((index) =>
    matchingSections
      .filter((section) => section.etymologyIndex === index)
      .flatMap((section) => section.senses),
  );
  return [
    ...outlines.map((senses) => ({ senses, isIndirect, hasGrammarConflict: false })),
    ...otherSections.map(({ senses }) => ({ senses, isIndirect, hasGrammarConflict: true })),
  ];
}

/** `pages` maps a page title to its wikitext. */
export function createWiktionaryDictionary(pages: Record<string, string>): Dictionary {
  const readSections = (title: string): WordSection[] => parsePage(pages[title] ?? '');

  return {
    findSenses(lemma) {
      const headwords = [lemma.headword, ...lemma.alternativeHeadwords];
      const ownSections = readSections(lemma.headword);
      const otherTitles = [
        ...lemma.alternativeHeadwords,
        ...applySpellingRules(headwords, VERB_TITLE_RULES),
        ...ownSections.flatMap((section) => section.synonymTargets),
      ];
      const candidates = [
        ...createCandidates(ownSections, lemma, false),
        ...otherTitles.flatMap((title) => createCandidates(readSections(title), lemma, true)),
      ];
      return selectCandidate(candidates, lemma.gloss);
    },
  };
}
