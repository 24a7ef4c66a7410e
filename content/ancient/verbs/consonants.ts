import { mapEndings, type Conjugation } from './conjugation';
import { PERFECT_MIDDLE } from './endings/perfect';

/**
 * What the end of a stem (row) and the first consonant of a suffix (column) become together
 * (Smyth 82–98, 409). A combination that is absent is not in use.
 */
// prettier-ignore
const CONSONANT_CHANGES = {
  labial:       { μ: 'μμ', σ: 'ψ',  τ: 'πτ',  θ: 'φθ',  κ: 'φ' },  // γράφω
  velar:        { μ: 'γμ', σ: 'ξ',  τ: 'κτ',  θ: 'χθ',  κ: 'χ' },  // πράττω
  dental:       { μ: 'σμ', σ: 'σ',  τ: 'στ',  θ: 'σθ',  κ: 'κ' },  // πείθω
  nasalLabial:  { μ: 'μμ', σ: 'μψ', τ: 'μπτ', θ: 'μφθ' },          // πέμπω
  nasalVelar:   { μ: 'γμ', σ: 'γξ', τ: 'γκτ', θ: 'γχθ' },          // ἐλέγχω
  lambda:       { μ: 'λμ', σ: 'λσ', τ: 'λτ',  θ: 'λθ' },           // ἀγγέλλω
  rho:          { μ: 'ρμ', σ: 'ρσ', τ: 'ρτ',  θ: 'ρθ' },           // φθείρω
  nu:           { μ: 'σμ',          τ: 'ντ',  θ: 'νθ',  κ: 'γκ' }, // φαίνω
  assimilatedNu: { μ: 'μμ',         τ: 'ντ',  θ: 'νθ' },           // ὀξύνω
} satisfies Record<string, Record<string, string>>;

export type ConsonantClass = keyof typeof CONSONANT_CHANGES;

/** Returns `suffix` joined to the final consonant of a stem, or null if they cannot be joined. */
export function joinConsonants(consonantClass: ConsonantClass, suffix: string): string | null {
  // σ drops between two consonants: γεγραφ-σθε becomes γέγραφθε (Smyth 103).
  const reducedSuffix = suffix.replace(/^σθ/, 'θ');
  const changes: Record<string, string> = CONSONANT_CHANGES[consonantClass];
  const cluster = changes[reducedSuffix.charAt(0)];
  return cluster === undefined ? null : `${cluster}${reducedSuffix.slice(1)}`;
}

/** Returns the perfect middle endings of a consonant stem, which include that consonant. */
export function deriveConsonantPerfect(consonantClass: ConsonantClass): Conjugation {
  return {
    ...mapEndings(PERFECT_MIDDLE, (ending) => joinConsonants(consonantClass, ending)),
    participles: [{ prefix: CONSONANT_CHANGES[consonantClass].μ.charAt(0), type: 'μένος' }],
  };
}
