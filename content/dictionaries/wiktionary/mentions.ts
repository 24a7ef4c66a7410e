import { groupByKeys } from '../../groupByKeys';
import { renderTemplate } from './templates';
import { getGreekWikitext, renderWikitext } from './wikitext';

/** Each pattern captures a Modern Greek word and the translation that is given with it. */
const MENTION_PATTERNS = [
  // {{l|el|word||translation}}
  /\{\{[lm]\|el\|(\p{Script=Greek}+)(?:\|\w+=[^|{}]*)*\|\|([^|{}=]+)[|}]/gu,
  // {{l|el|word|t=translation}}
  /\{\{(?:[lm]\|el|see\|el\|and=1)\|(\p{Script=Greek}+)(?:\|\w+=[^|{}]*)*?\|(?:t|gloss)=([^|{}]+)/gu,
  // |word<t:translation>, in a list template
  /\| ?(\p{Script=Greek}+)(?:<\w+:[^<>]*>)*?<t:([^<>|{}]+)>/gu,
];

/**
 * Returns a function that lists the translations with which `pages` mention a word, mostly in their
 * lists of related terms. They cover words that have no page of their own.
 */
export function createMentionFinder(pages: Record<string, string>): (word: string) => string[] {
  const mentions = Object.values(pages)
    .map(getGreekWikitext)
    .flatMap((wikitext) => MENTION_PATTERNS.flatMap((pattern) => [...wikitext.matchAll(pattern)]))
    .map(([, word = '', translation = '']) => ({ word, translation }));
  const mentionsByWord = groupByKeys(mentions, ({ word }) => [word]);

  return (word) =>
    (mentionsByWord.get(word) ?? [])
      .map(({ translation }) => renderWikitext(translation, renderTemplate))
      // The patterns stop at the bar of a piped link, which leaves the link unclosed.
      .filter((text) => !text.includes('['));
}
