import type { SpellingRule } from '../spellingRules';

/** From the lexicon's Attic spelling to the spelling under which LSJ may list the word. */
export const DIALECT_RULES: SpellingRule[] = [
  [/ττ/g, 'σσ'],
  [/ρρ/, 'ρσ'],
  [/ῄσκ/, 'ήσκ'],
  [/ήσκ/, 'ῄσκ'],
  [/ώζ/, 'ῴζ'],
  [/^ξ(?=[υύ])/, 'σ'],
];

/** From a middle headword to the active under which LSJ lists its senses. */
export const ACTIVE_VOICE_RULES: SpellingRule[] = [
  [/ομαι$/, 'ω'],
  [/[αε]μαι$/, 'ημι'],
  [/υμαι$/, 'υμι'],
  [/ομαι$/, 'ωμι'],
];
