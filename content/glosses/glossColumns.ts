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

const PLURAL_LABEL = ' (pl.)';

/** Returns the sense that a noun has in the plural: "money" for "thing, money (pl.)". */
export function findPluralSense(gloss: string): string | undefined {
  return splitSenses(gloss)
    .find((sense) => sense.endsWith(PLURAL_LABEL))
    ?.replace(PLURAL_LABEL, '');
}

/** Returns `gloss` without its governed cases, such as " (+ gen.)", and without " (pl.)". */
export function removeGrammarLabels(gloss: string): string {
  return gloss.replace(/ \(\+ [^)]+\)/g, '').replace(PLURAL_LABEL, '');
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
