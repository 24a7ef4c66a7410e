import { memoizeFunction } from '../../memoize';

/** What LSJ says about the use of a sense, with its abbreviations spelled out. */
export interface Labels {
  voice?: string;
  wordClass?: string;
  construction?: string;
  usage?: string;
  subject?: string;
}

/** In each table, the first pattern that matches gives the label. */
type LabelTable = [pattern: RegExp, label: string][];

export const ACTIVE_LABEL = 'active';
export const ADVERB_LABEL = 'as an adverb';
export const NOUN_LABEL = 'as a noun';
export const IMPERSONAL_LABEL = 'impersonal';

const VOICE_LABELS: LabelTable = [
  [/\b(Med\.,? (and|or) Pass|Pass\.,? (and|or) Med)\./, 'middle and passive'],
  [/(?<!(Pass|Med)\..*)\bAct\./, ACTIVE_LABEL],
  [/(?<!Pass\..*)\b(Med|Dep)\./, 'middle'],
  [/\bPass\./, 'passive'],
];

const WORD_CLASS_LABELS: LabelTable = [
  [/(^|, |\bas (an )?|\balso |\bregul\. )Adv(\.|erb\b)/i, ADVERB_LABEL],
  [/(^|, |\bas (a )?)Subst\.(?! Verb)|(^|, )(ὁ|ἡ|τό|οἱ|αἱ|τά) ?(,|$)/, NOUN_LABEL],
  [/(^|\bas (an )?)Adj\./, 'as an adjective'],
  [/(^|\bas (a )?)Prep\./i, 'as a preposition'],
  [/(^|\bas (a )?|Final )Conj(\.|unction\b)/i, 'as a conjunction'],
  [/\bin compos(\.|ition)/i, 'in compounds'],
  [/(^|\bas (a )?)Relat(\.|ive\b)/i, 'relative'],
  [/(^|\bas (a )?)Demonstr(\.|ative\b)/i, 'demonstrative'],
  [/^(in )?Comp\./, 'comparative'],
  [/^(in )?Sup\./, 'superlative'],
  [/(^|\bin (the )?)((pres|pf|aor|neut)\. )?part\./, 'participle'],
  [/(^|\bin (the )?)pf\.(?!.*\b(aor|fut|pres)\.)/, 'perfect'],
  [/\bpr\. ?n\./, 'as a name'],
];

const CONSTRUCTION_LABELS: LabelTable = [
  [/\bc\. ?dupl\. ?acc\./, 'with two accusatives'],
  [/\bc\. ?acc\.( \w+\.?)? et inf\./, 'with accusative and infinitive'],
  [/\bc\. ?(acc\.( \w+\.?)? et gen|gen\.( \w+\.?)? et acc)\./, 'with accusative and genitive'],
  [/\bc\. ?(acc\.( \w+\.?)? et dat|dat\.( \w+\.?)? et acc)\./, 'with accusative and dative'],
  [/\b(c\. ?|with )gen(\.|it\.|itive\b)/i, 'with genitive'],
  [/\b(c\. ?|with )dat(\.|ive\b)/i, 'with dative'],
  [/\b(c\. ?|with )acc(\.|us\.|usative\b)/i, 'with accusative'],
  [/\b(c\. ?|with )((fut|pres|aor)\. )?inf\./, 'with infinitive'],
  [/\b(c\. ?|with )part\./, 'with participle'],
];

const USAGE_LABELS: LabelTable = [
  [/\bmetaph\./i, 'figuratively'],
  [/\bimpers\./i, IMPERSONAL_LABEL],
  [/\bintr(ans)?\./i, 'intransitive'],
  [/\btrans\./i, 'transitive'],
  [/^causal\b/i, 'causal'],
  [/(^|\bin (the )?|\b(mostly|usu\.|always) )pl\./, 'plural'],
  [/\bbad sense/, 'in a bad sense'],
  [/\bgood sense/, 'in a good sense'],
  [/\bhostile sense/, 'in a hostile sense'],
  [/\bmoral sense/, 'in a moral sense'],
  [/\bpersonified/, 'personified'],
  [/\blaw-term|\bin (Att\. )?law\b|\blegal (sense|term)/i, 'law'],
  [/\bmilitary (sense|term)|\bin Tactics/i, 'military'],
  [/\bMedic\./, 'medicine'],
  [/\bAnat(\.|omy)/, 'anatomy'],
  [/\bGramm\./, 'grammar'],
  [/\bRhet\./, 'rhetoric'],
  [/\bLogic\b/, 'logic'],
  [/\bPhilos(\.|ophy)/, 'philosophy'],
  [/\b(Math|Arith)\./, 'mathematics'],
  [/\bGeom\./, 'geometry'],
  [/\bAstrol\./, 'astrology'],
  [/\bAstron\./, 'astronomy'],
  [/\bArchit\./, 'architecture'],
  [/\bin Music\b/i, 'music'],
  [/\bin (Metre|Metric|Prosody)\b/i, 'meter'],
  [/\bat Athens/, 'at Athens'],
  [/\bat Sparta/, 'at Sparta'],
  [/\bat Rome/, 'at Rome'],
  [/\bin Egypt\b/, 'in Egypt'],
  [/^(in )?later\b/, 'in later Greek'],
];

/** A phrase that restricts a sense to a subject, such as "of persons" or "of the mind". */
const SUBJECT_PATTERN =
  /(?:^|, )(?:(?:esp|freq|usu|metaph|prop)\. |mostly |also |commonly )?(of(?: [a-z’-]+){1,4}) ?(?:,|$)/i;

/** Common nouns that LSJ capitalizes in a subject. */
const CATEGORY_WORD_PATTERN =
  /\b(?:of|place|time|space|person|thing|number|degree|size|manner|motion|position|quantity|material|cause|origin|present|future|past|poet|state|sequence|condition|distance|quality|qualities|object|comparison|measure|age|verb|preference|motive|rank|relationship|value|importance|consequence|countries|star|sound|order|art)s?\b/gi;

function findLabel(table: LabelTable, text: string): string | undefined {
  return table.find(([pattern]) => pattern.test(text))?.[1];
}

export function readConstruction(text: string): string | undefined {
  return findLabel(CONSTRUCTION_LABELS, text);
}

/** Returns the labels in `introduction`, the roman text that precedes a translation. */
export const readLabels = memoizeFunction((introduction): Readonly<Labels> => ({
  voice: findLabel(VOICE_LABELS, introduction),
  wordClass: findLabel(WORD_CLASS_LABELS, introduction),
  construction: readConstruction(introduction),
  usage: findLabel(USAGE_LABELS, introduction),
  subject: SUBJECT_PATTERN.exec(introduction)?.[1]?.replace(CATEGORY_WORD_PATTERN, (word) =>
    word.toLowerCase(),
  ),
}));

/** Returns `labels`, completed by the grammatical labels of an enclosing heading. */
export function inheritLabels(labels: Labels, headingLabels: Labels): Labels {
  return {
    voice: labels.voice ?? headingLabels.voice,
    wordClass: labels.wordClass ?? headingLabels.wordClass,
    construction: labels.construction ?? headingLabels.construction,
    usage: labels.usage,
    subject: labels.subject,
  };
}

export function formatLabels({ voice, wordClass, usage, subject, construction }: Labels): string {
  const text = [voice, wordClass, usage, subject, construction].filter(Boolean).join(', ');
  return text === '' ? '' : `(${text}) `;
}
