export const LANGUAGES = ['modern', 'ancient'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PARTS_OF_SPEECH = [
  'verb',
  'noun',
  'adjective',
  'pronoun',
  'article',
  'participle',
  'other',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** There is one deck per part of speech. A verb's participle forms are in the `participle` deck. */
export const DECKS = PARTS_OF_SPEECH;
export type Deck = PartOfSpeech;

export const MAX_FREQUENCY_RANK = 10_000;
