import type { Template } from './wikitext';

type TemplateRenderer = (positional: string[], named: Record<string, string>) => string;

/** Labels that take no comma after them, and in the case of "and" and "or" none before. */
const LABEL_JOINER_PATTERN =
  /, (and|or), |\b(usually|chiefly|often|sometimes|mostly|mainly|especially|also|very|now|slightly|mildly|somewhat), /g;

/** The label "_" stands for a space in place of a comma. */
function formatLabels(labels: string[]): string {
  const list = labels.filter((label) => /[\p{L}\d_]/u.test(label)).join(', ');
  return `(${list.replace(/,? ?_(?:, )?/g, ' ').replace(LABEL_JOINER_PATTERN, ' $1$2 ')})`;
}

function formatMention(word: string, gloss: string | undefined): string {
  return gloss ? `${word} “${gloss}”` : word;
}

/** The arguments are a British and an American word, or a stem and a British suffix. */
function renderSpellingPair([first = '', second = '']: string[]): string {
  return /^(?:[iy]s(?:e|ation|ing)|our|re$|$)/.test(second)
    ? first + second
    : `${first}, ${second}`;
}

const TEMPLATE_RENDERERS: [names: string[], render: TemplateRenderer][] = [
  [['lb', 'lbl', 'label'], ([, ...labels]) => formatLabels(labels)],
  [['gloss', 'gl', 'qualifier', 'qual', 'q', 'qf', 'i', 'sense', 's'], formatLabels],
  [
    ['l', 'm', 'll', 'l-self', 'm-self', 'lang'],
    ([, word = '', displayedWord, gloss], named) =>
      formatMention(displayedWord || word, gloss ?? named.t),
  ],
  [
    ['non-gloss', 'n-g', 'ng', 'ngd', 'taxfmt', 'taxlink', 'vern', 'nobr', 'big'],
    ([text = '']) => text,
  ],
  [['w', 'glossary'], ([target = '', displayedText]) => displayedText || target],
  [['el-UK-US', 'l-UK-US'], renderSpellingPair],
  [['transclude sense'], ([, englishWord = '']) => englishWord],
  [['frac'], (numbers) => numbers.join('/')],
  [[','], () => ','],
];

/** Templates whose sense is that of another word. */
const SYNONYM_TEMPLATE_PATTERN =
  /^(?:alt form|alt ?sp|(?:alt|alternative|informal|archaic|obsolete|dated|rare) (?:form|spelling) of|syn(?:onym)? of)$/;
/** Templates that describe a derived word, such as "diminutive of". */
const DERIVATION_TEMPLATE_PATTERN =
  /^(?:diminutive|augmentative|comparative|superlative|(?:passive )?participle|female equivalent|endearing form|ellipsis|clipping) of$/;
const INFLECTION_TEMPLATE_PATTERN = /^(?:infl|inflection|plural|misspelling) of$/;

/** Returns the word whose senses a line with `template` shares, if any. */
export function getSynonymTarget({ name, positional }: Template): string | undefined {
  if (name === 'form of') return positional[2];
  if (name === 'el-Katharevousa form of') return positional[0];
  return SYNONYM_TEMPLATE_PATTERN.test(name) ? positional[1] : undefined;
}

export function isInflectionTemplate({ name }: Template): boolean {
  return INFLECTION_TEMPLATE_PATTERN.test(name);
}

/** Returns the text of a template. Categories, references and other unknown templates have none. */
export function renderTemplate({ name, positional, named }: Template): string {
  if (DERIVATION_TEMPLATE_PATTERN.test(name)) {
    const [, word = '', , gloss] = positional;
    // The further arguments of "participle of" are grammatical tags.
    const positionalGloss = name === 'participle of' ? undefined : gloss;
    return `${name} ${formatMention(word, named.t ?? named.gloss ?? positionalGloss)}`;
  }
  if (SYNONYM_TEMPLATE_PATTERN.test(name)) return named.t ?? '';
  const [, render] = TEMPLATE_RENDERERS.find(([names]) => names.includes(name)) ?? [];
  return render?.(positional, named) ?? '';
}
