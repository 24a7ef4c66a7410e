import type { VerbInflections, VerbSense } from '@/lib/glosses/glossInflections';
import type { Features, Tense, Voice } from '@/lib/grammar/features';

import type { GlossColumns } from '../types';
import { ENGLISH_EXCEPTIONS } from './englishExceptions';
import { conjugateVerb } from './englishVerbs';
import { getFirstSense, parseOtherGlosses, parseUsage, type UsageFlag } from './glossColumns';

/** The endings of a non-active headword; -ται is that of an impersonal verb. */
const DEPONENT_ENDINGS = ['μαι', 'ται'];

/** The tenses in which the absence of an active changes the meaning of the other voices. */
const SUPPLETIVE_VOICE_TENSES: Tense[] = ['future', 'aorist', 'perfect'];

function createSense(gloss: string, flags: UsageFlag[]): VerbSense {
  const firstSense = getFirstSense(gloss);
  const phrase = ENGLISH_EXCEPTIONS.verbParaphrases.get(firstSense) ?? firstSense;
  const [base = '', ...complementWords] = phrase.split(' ');
  const isCopula = base === 'be';

  const sense: VerbSense = { ...conjugateVerb(base) };
  if (complementWords.length > 0) sense.complement = complementWords.join(' ');
  if (flags.includes('impersonal')) sense.isImpersonal = true;
  if (flags.includes('futurate')) sense.isFuturate = true;
  if (isCopula || flags.includes('stative') || ENGLISH_EXCEPTIONS.stativeVerbs.has(phrase)) {
    sense.isStative = true;
  }
  if (isCopula || flags.includes('intransitive') || complementWords[0] === 'oneself') {
    sense.isIntransitive = true;
  }
  return sense;
}

export function deriveVerbInflections(
  headword: string,
  columns: GlossColumns,
  cells: Features[],
): VerbInflections {
  const hasTense = (tense: Tense): boolean => cells.some((cell) => cell.tense === tense);
  const hasVoice = (tense: Tense, voice: Voice): boolean =>
    cells.some((cell) => cell.tense === tense && cell.voice === voice);

  const main = createSense(columns.gloss, parseUsage(columns.usage));
  const senses: VerbInflections['senses'] = { main };
  // A verb without a present, such as οἶδα, is glossed by the meaning of its perfect.
  if (!hasTense('present') && !hasTense('aorist') && hasTense('perfect'))
    senses.perfect = { ...main, isStative: true };
  for (const [key, gloss] of parseOtherGlosses(columns.otherGlosses)) {
    senses[key] = createSense(gloss, key === 'perfect' ? ['stative'] : []);
  }

  if (DEPONENT_ENDINGS.some((ending) => headword.endsWith(ending))) {
    return { kind: 'verb', senses, deponent: hasVoice('aorist', 'middle') ? 'middle' : 'passive' };
  }
  const tensesWithoutActive = SUPPLETIVE_VOICE_TENSES.filter(
    (tense) => hasTense(tense) && !hasVoice(tense, 'active'),
  );
  return { kind: 'verb', senses, ...(tensesWithoutActive.length > 0 && { tensesWithoutActive }) };
}
