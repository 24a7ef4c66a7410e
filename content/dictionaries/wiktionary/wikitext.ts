/** A template call whose arguments are already plain text. */
export interface Template {
  name: string;
  positional: string[];
  named: Record<string, string>;
}

const GREEK_SECTION_PATTERN = /(?:^|\n)==Greek==\s*(\n.*?)(?=\n==[^=]|$)/s;
const HIDDEN_CONTENT_PATTERN =
  /<!--.*?-->|<ref[^>]*\/>|<ref[ >].*?<\/ref>|\[\[(?:Category|File|Image):[^\]]*\]\]/gs;
const WIKILINK_PATTERN = /\[\[(?:[^[\]|]*\|)?(?:w:)?([^[\]|#]*)[^[\]]*\]\]/g;
const EXTERNAL_LINK_PATTERN = /\[https?:\S* ?([^\]]*)\]/g;
const INNERMOST_TEMPLATE_PATTERN = /\{\{([^{}]*)\}\}/g;
/** Bold and italic quotes, HTML tags, and inline modifiers such as `<g:m>`. */
const FORMATTING_PATTERN = /'{2,}|<\/?[a-z][^<>]*>/g;
const ENTITIES: Record<string, string> = {
  '&nbsp;': ' ',
  '&emsp;': ' ',
  '&amp;': '&',
  '&mdash;': '—',
  '&ndash;': '–',
  '&hellip;': '…',
};

/** Repairs what templates without text leave behind. The rules apply in this order. */
const PUNCTUATION_RULES: Record<string, [pattern: RegExp, replacement: string]> = {
  emptyParentheses: [/\(\s*\)/g, ''],
  repeatedCommas: [/,(?:\s*,)+/g, ','],
  repeatedSpaces: [/\s+/g, ' '],
  straySpace: [/ (?=[,;:)])|(?<=\()[ :]+/g, ''],
  danglingSeparator: [/:(?=\))|, or ?$/g, ''],
  missingSpace: [/[,:](?=\p{L})/gu, '$& '],
  adjacentLabels: [/^(\([^()]*)\),? \(/, '$1, '],
  outerPunctuation: [/^[ ,;:]+|(?:[ ,;:]|(?<!\.|\betc)\.)+$/g, ''],
  colonAfterLabels: [/^(\([^()]*\)):/, '$1'],
};

/** Returns the Modern Greek part of a page, without comments, footnotes, categories and images. */
export function getGreekWikitext(pageWikitext: string): string {
  const greekWikitext = GREEK_SECTION_PATTERN.exec(pageWikitext)?.[1] ?? '';
  return greekWikitext.replace(HIDDEN_CONTENT_PATTERN, '');
}

function parseTemplate(content: string): Template {
  const [name = '', ...parameters] = content.split('|').map((part) => part.trim());
  const template: Template = { name, positional: [], named: {} };
  for (const parameter of parameters) {
    const [, key, value = ''] = /^([\w-]+)=(.*)$/.exec(parameter) ?? [];
    if (key === undefined) template.positional.push(parameter);
    else template.named[key] = value;
  }
  return template;
}

function expandTemplates(text: string, renderTemplate: (template: Template) => string): string {
  const expandedText = text.replace(INNERMOST_TEMPLATE_PATTERN, (_match, content: string) =>
    renderTemplate(parseTemplate(content)),
  );
  return expandedText === text ? text : expandTemplates(expandedText, renderTemplate);
}

function normalizePunctuation(text: string): string {
  return Object.values(PUNCTUATION_RULES).reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Returns one line of wikitext as plain text, without final punctuation. */
export function renderWikitext(
  line: string,
  renderTemplate: (template: Template) => string,
): string {
  const unlinkedLine = line
    .replace(WIKILINK_PATTERN, '$1')
    .replace(EXTERNAL_LINK_PATTERN, '$1')
    .replace(FORMATTING_PATTERN, '');
  const text = expandTemplates(unlinkedLine, renderTemplate);
  return normalizePunctuation(text.replace(/&#?\w+;/g, (entity) => ENTITIES[entity] ?? ''));
}
