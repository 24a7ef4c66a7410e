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

const SENSE_SEPARATOR = ', ';

export function splitSenses(gloss: string): string[] {
  return gloss.split(SENSE_SEPARATOR);
}

export function getFirstSense(gloss: string): string {
  return splitSenses(gloss)[0] ?? gloss;
}

export const PLURAL_LABEL = ' (pl.)';
export const VOCATIVE_LABEL = ' (voc.)';

/** Returns the sense of `gloss` that ends in `label`: "money" for "thing, money (pl.)". */
export function findLabeledSense(gloss: string, label: string): string | undefined {
  return splitSenses(gloss)
    .find((sense) => sense.endsWith(label))
    ?.replace(label, '');
}

/** Returns `gloss` without its governed cases, such as " (+ gen.)", " (pl.)" and " (voc.)". */
export function removeGrammarLabels(gloss: string): string {
  return gloss
    .replace(/ \(\+ [^)]+\)/g, '')
    .replace(PLURAL_LABEL, '')
    .replace(VOCATIVE_LABEL, '');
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
