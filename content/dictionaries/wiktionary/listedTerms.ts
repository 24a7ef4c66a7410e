import { renderTemplate } from './templates';
import { getGreekWikitext, renderWikitext } from './wikitext';

/** A list item that links to a word and translates it: `* {{l|el|word||translation}}`. */
const LISTED_TERM_PATTERN =
  /^\*+ *\{\{l\|el\|(\p{Script=Greek}+)\|(?:g=[\w-]+\|)?(?:\||t=|gloss=)((?:\[\[.*?\]\]|[^{}|=\n])+)[|}]/gmu;

/**
 * Returns the translations, by word, in the lists of related and derived terms. They cover many
 * words that have no page of their own.
 */
export function indexListedTerms(pages: Record<string, string>): Map<string, string[]> {
  const translationsByWord = new Map<string, string[]>();
  for (const wikitext of Object.values(pages)) {
    for (const [, word = '', translation = ''] of getGreekWikitext(wikitext).matchAll(
      LISTED_TERM_PATTERN,
    )) {
      const text = renderWikitext(translation, renderTemplate);
      translationsByWord.set(word, [...(translationsByWord.get(word) ?? []), text]);
    }
  }
  return translationsByWord;
}
