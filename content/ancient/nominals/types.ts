import type { GrammaticalNumber } from '@/lib/grammar/features';

/** One spelling of a noun or adjective, with the facts from which it is declined. */
export interface NominalWord {
  /** The model word of its class. */
  inflectionClass: string;
  /** The nominative, with a macron on each long α, ι and υ. For an adjective, the masculine. */
  nominative: string;
  /** The number of `nominative`, which is plural for a word without a singular. */
  number: GrammaticalNumber;
  /** The accented stem. Only the classes of consonant stems use it. */
  stem: string;
}

export function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return Object.hasOwn(table, key);
}
