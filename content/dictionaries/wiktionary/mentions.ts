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
 * Returns, by word, the translations with which pages mention it, mostly in their lists of related
 * terms. They cover words that have no page of their own.
 */
export function indexMentions(pages: Record<string, string>): Map<string, string[]> {
  const translationsByWord = new Map<string, string[]>();
  for (const wikitext of Object.values(pages).map(getGreekWikitext)) {
    const mentions = MENTION_PATTERNS.flatMap((pattern) => [...wikitext.matchAll(pattern)]);
    for (const [, word = '', translation = ''] of mentions) {
      const text = renderWikitext(translation, renderTemplate);
      // The patterns stop at the bar of a piped link, which leaves the link unclosed.
      if (text.includes('[')) continue;
      translationsByWord.set(word, [...(translationsByWord.get(word) ?? []), text]);
    }
  }
  return translationsByWord;
}
