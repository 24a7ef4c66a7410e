import { capitalizeText } from '@/lib/grammar/labels';

/** The phrase that introduces the terms of a step, by relation. */
export const RELATION_PHRASES = {
  from: 'from',
  inherited: 'inherited from',
  borrowed: 'borrowed from',
  learned: 'a learned borrowing from',
  calque: 'modeled on',
  compound: 'a compound of',
  diminutive: 'a diminutive of',
  feminine: 'the feminine of',
  neuter: 'the neuter of',
  participle: 'a participle of',
  passive: 'the passive of',
  comparative: 'the comparative of',
  superlative: 'the superlative of',
  adverb: 'the adverb of',
  variant: 'a form of',
  related: 'related to',
  equivalent: 'equivalent to',
  imitative: 'imitative of a sound',
  uncertain: 'of uncertain origin',
} as const;

export type EtymologyRelation = keyof typeof RELATION_PHRASES;

export const ETYMOLOGY_QUALIFIERS = ['probably', 'perhaps'] as const;
type EtymologyQualifier = (typeof ETYMOLOGY_QUALIFIERS)[number];

/** A source word, a component, or a source language alone. */
export interface EtymologyTerm {
  /** Absent if the language is that of the preceding term or, for the first term, of the lemma. */
  languageName?: string;
  word?: string;
  gloss?: string;
  /** Present if `word` is a lemma of the lexicon, in either language. */
  lemmaId?: string;
}

export interface EtymologyStep<Term = EtymologyTerm> {
  qualifier?: EtymologyQualifier;
  relation: EtymologyRelation;
  /** Several terms are the components of one word. */
  terms: Term[];
}

export interface Descendant {
  lemmaId: string;
  headword: string;
  gloss: string;
}

/** The JSON of `lemma_details.etymology`. The column is null if both lists are empty. */
export interface Etymology {
  /** One chain per sentence. Each step of a chain gives the origin of the step before it. */
  chains: EtymologyStep[][];
  /** The Modern lemmas that continue an Ancient lemma, in rank order. */
  descendants: Descendant[];
}

/** A run of English text, a cited word, or a cited word that links to its lemma. */
export type EtymologySegment =
  | { kind: 'text'; text: string }
  | { kind: 'word'; text: string }
  | { kind: 'link'; text: string; lemmaId: string };

/** Returns the etymology as English sentences, or no segments if none is recorded. */
export function getEtymologySegments(etymology: Etymology | null): EtymologySegment[] {
  const sentences = (etymology?.chains ?? []).map(renderChain);
  return mergeAdjacentText(joinSegments(sentences, ' '));
}

/** Returns the etymology as plain text, or an empty string if none is recorded. */
export function formatEtymology(etymology: Etymology | null): string {
  return getEtymologySegments(etymology)
    .map((segment) => segment.text)
    .join('');
}

function renderChain(steps: EtymologyStep[]): EtymologySegment[] {
  const clauses = steps.map((step, index) => renderStep(step, index === 0));
  return [...joinSegments(clauses, ', '), createText('.')];
}

function renderStep(step: EtymologyStep, startsSentence: boolean): EtymologySegment[] {
  const phrase = [step.qualifier, RELATION_PHRASES[step.relation]].filter(Boolean).join(' ');
  const casedPhrase = startsSentence ? capitalizeText(phrase) : phrase;
  const components = joinSegments(step.terms.map(renderTerm), ' + ');
  return joinSegments([[createText(casedPhrase)], components], ' ');
}

function renderTerm({ languageName, word, gloss, lemmaId }: EtymologyTerm): EtymologySegment[] {
  const parts: EtymologySegment[][] = [];
  if (languageName) parts.push([createText(languageName)]);
  if (word && lemmaId) parts.push([{ kind: 'link', text: word, lemmaId }]);
  if (word && !lemmaId) parts.push([{ kind: 'word', text: word }]);
  if (gloss) parts.push([createText(`“${gloss}”`)]);
  return joinSegments(parts, ' ');
}

function createText(text: string): EtymologySegment {
  return { kind: 'text', text };
}

function joinSegments(groups: EtymologySegment[][], separator: string): EtymologySegment[] {
  return groups
    .filter((group) => group.length > 0)
    .flatMap((group, index) => (index === 0 ? group : [createText(separator), ...group]));
}

function mergeAdjacentText(segments: EtymologySegment[]): EtymologySegment[] {
  const mergedSegments: EtymologySegment[] = [];
  for (const segment of segments) {
    const previousSegment = mergedSegments[mergedSegments.length - 1];
    if (segment.kind === 'text' && previousSegment?.kind === 'text') {
      previousSegment.text += segment.text;
    } else {
      mergedSegments.push({ ...segment });
    }
  }
  return mergedSegments;
}
