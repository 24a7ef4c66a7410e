import { OTHER_SENSE_KEYS, type OtherSenseKey } from '@/lib/glosses/glossInflections';

const USAGE_FLAGS = [
  'intransitive',
  'stative',
  'impersonal',
  'futurate',
  'mass',
  'plural',
] as const;
export type UsageFlag = (typeof USAGE_FLAGS)[number];

export const SENSE_SEPARATOR = ', ';

export function splitSenses(gloss: string): string[] {
  return gloss.split(SENSE_SEPARATOR);
}

export function getFirstSense(gloss: string): string {
  return splitSenses(gloss)[0] ?? gloss;
}

/** Returns `gloss` without the cases that a preposition governs, such as " (+ gen.)". */
export function removeGovernedCases(gloss: string): string {
  return gloss.replace(/ \(\+ [^)]+\)/g, '');
}

export function parseUsage(usage: string): UsageFlag[] {
  return usage
    .split(' ')
    .filter(Boolean)
    .map((text) => {
      const flag = USAGE_FLAGS.find((candidate) => candidate === text);
      if (!flag) throw new Error(`invalid usage "${text}": expected ${USAGE_FLAGS.join(', ')}`);
      return flag;
    });
}

export function parseOtherGlosses(otherGlosses: string): [OtherSenseKey, string][] {
  return otherGlosses
    .split('; ')
    .filter(Boolean)
    .map((pair) => {
      const [keyText, gloss] = pair.split('=');
      const key = OTHER_SENSE_KEYS.find((candidate) => candidate === keyText);
      if (!key || !gloss) {
        throw new Error(
          `invalid otherGlosses "${pair}": expected key=gloss with a key among ${OTHER_SENSE_KEYS.join(', ')}`,
        );
      }
      return [key, gloss];
    });
}
