import { z } from 'zod';

import {
  DECKS,
  LANGUAGES,
  MAX_FREQUENCY_RANK,
  type Deck,
  type Language,
} from '@/lib/grammar/categories';
import { FEATURE_VALUES } from '@/lib/grammar/features';

const LOWEST_MAX_RANK = 100;

/** The features by which a deck can be filtered, in display order. */
export const FILTER_FEATURES = [
  'tense',
  'mood',
  'voice',
  'person',
  'case',
  'number',
  'gender',
] as const;
export type FilterFeature = (typeof FILTER_FEATURES)[number];

export const deckFilterSchema = z.object({
  language: z.enum(LANGUAGES),
  deck: z.enum(DECKS),
  enabled: z.boolean(),
  maxRank: z.int().min(LOWEST_MAX_RANK).max(MAX_FREQUENCY_RANK),
  /** Limits new cards only: a started card stays in the queue whatever the scope. */
  formScope: z.enum(['common', 'all']),
  /** The selected chips of each feature. An empty list matches every form. */
  selectedValues: z.object({
    tense: z.array(z.enum(FEATURE_VALUES.tense)),
    mood: z.array(z.enum(FEATURE_VALUES.mood)),
    voice: z.array(z.enum(FEATURE_VALUES.voice)),
    person: z.array(z.enum(FEATURE_VALUES.person)),
    case: z.array(z.enum(FEATURE_VALUES.case)),
    number: z.array(z.enum(FEATURE_VALUES.number)),
    gender: z.array(z.enum(FEATURE_VALUES.gender)),
  }),
});

export type DeckFilter = z.infer<typeof deckFilterSchema>;

export function createDefaultDeckFilter(language: Language, deck: Deck): DeckFilter {
  return {
    language,
    deck,
    enabled: true,
    maxRank: MAX_FREQUENCY_RANK,
    formScope: 'common',
    selectedValues: {
      tense: [],
      mood: [],
      voice: [],
      person: [],
      case: [],
      number: [],
      gender: [],
    },
  };
}
