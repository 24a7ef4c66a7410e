export type DefinitionSource = 'LSJ' | 'Wiktionary' | 'Deltos';

/** One line of an outline of senses. */
export interface Sense {
  /** 1 for a main sense, 2 for a subsense of the preceding main sense. An outline starts at 1. */
  level: 1 | 2;
  /** Plain text. Usage labels lead it in parentheses: "(with genitive) hinder from a thing". */
  text: string;
}

/** `lemma_details.definitions` is a non-empty JSON array of these, all with the same `source`. */
export interface Definition extends Sense {
  source: DefinitionSource;
}
