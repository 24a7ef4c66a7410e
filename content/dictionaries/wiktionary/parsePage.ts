import type { PartOfSpeech } from '@/lib/grammar/categories';
import type { Sense } from '@/lib/lexicon/definitions';

import { convertToInfinitives, removeCrossReferences } from './senseText';
import { getSynonymTarget, isInflectionTemplate, renderTemplate } from './templates';
import { getGreekWikitext, renderWikitext, type Template } from './wikitext';

/** The senses under one part-of-speech heading. */
export interface WordSection {
  /** The number of the enclosing "Etymology" heading. Sections that share it are one word. */
  homograph: number;
  /** The parts of speech under which the lexicon may list such a word. */
  partsOfSpeech: PartOfSpeech[];
  /** Those of "m", "f" and "n" that a noun's headword line gives. */
  genders: string[];
  senses: Sense[];
  /** The words of which this one is an alternative form or a synonym. */
  synonymTargets: string[];
}

const PARTS_OF_SPEECH_BY_HEADING: Record<string, PartOfSpeech[]> = {
  Verb: ['verb'],
  Noun: ['noun'],
  'Proper noun': ['noun'],
  Adjective: ['adjective', 'participle', 'pronoun'],
  Participle: ['adjective', 'participle'],
  Numeral: ['adjective', 'article', 'other'],
  Determiner: ['adjective', 'pronoun'],
  Pronoun: ['pronoun', 'adjective', 'other'],
  Article: ['article'],
  Adverb: ['other'],
  Conjunction: ['other'],
  Preposition: ['other'],
  Particle: ['other'],
  Interjection: ['other'],
  Phrase: ['other'],
};

/** Lines with "#:" and "#*" are examples and quotations. */
const SENSE_LINE_PATTERN = /^(#+)([^#:*].*)$/gm;

function parseSenseLines(wikitext: string): Pick<WordSection, 'senses' | 'synonymTargets'> {
  const senses: Sense[] = [];
  const synonymTargets: string[] = [];
  let hasMainSense = false;
  for (const [, marker, line = ''] of wikitext.matchAll(SENSE_LINE_PATTERN)) {
    const templates: Template[] = [];
    const renderedLine = renderWikitext(line, (template) => {
      templates.push(template);
      return renderTemplate(template);
    });
    synonymTargets.push(...templates.flatMap((template) => getSynonymTarget(template) ?? []));

    const text = removeCrossReferences(renderedLine);
    const hasEnglishText = /[a-z]/i.test(text.replace(/\(.*?\)/g, ''));
    const isSense = hasEnglishText && !templates.some(isInflectionTemplate);
    if (isSense) senses.push({ level: marker !== '#' && hasMainSense ? 2 : 1, text });
    if (marker === '#') hasMainSense = isSense;
  }
  return { senses, synonymTargets };
}

function parseGenders(wikitext: string): string[] {
  const headwordTemplate = /\{\{el-noun\|.*/.exec(wikitext)?.[0] ?? '';
  const genderCodes = headwordTemplate.match(/(?<=[|=,])(?:mf|m|f|n)(?=bysense|[-|},])/g) ?? [];
  return genderCodes.flatMap((code) => [...code]);
}

/** Returns the Modern Greek sections of an English Wiktionary page. */
export function parsePage(wikitext: string): WordSection[] {
  const sections: WordSection[] = [];
  let homograph = 1;
  for (const block of getGreekWikitext(wikitext).split(/\n(?====)/)) {
    const heading = /^=+\s*([^=]*?)\s*=/.exec(block)?.[1] ?? '';
    homograph = Number(/^Etymology (\d+)/.exec(heading)?.[1] ?? homograph);
    const partsOfSpeech = PARTS_OF_SPEECH_BY_HEADING[heading];
    if (partsOfSpeech) {
      const { senses, synonymTargets } = parseSenseLines(block);
      sections.push({
        homograph,
        partsOfSpeech,
        genders: parseGenders(block),
        senses: heading === 'Verb' ? senses.map(convertToInfinitives) : senses,
        synonymTargets,
      });
    }
  }
  return sections;
}
