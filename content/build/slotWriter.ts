import type { Database, Statement } from 'sql.js';

import { DECKS, type Deck } from '@/lib/grammar/categories';
import { FEATURE_NAMES, type Features } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';

import { isFeatureless } from '../glosses/deriveGlossInflections';
import type { LexiconEntry, StudyForm } from '../types';
import { KeyRegistry } from './keyRegistry';
import type { RankedLemma } from './rankedLemmas';

export interface SlottedForm {
  form: StudyForm;
  studyOrder: number;
  deck: Deck;
  slotKey: number;
}

function getDeck(entry: LexiconEntry, features: Features): Deck {
  if (isFeatureless(features)) return 'other';
  return features.mood === 'participle' ? 'participle' : entry.partOfSpeech;
}

/** Writes `slots`, `slot_sets` and `deck_lemmas`. */
export class SlotWriter {
  private readonly slots = new KeyRegistry();
  private readonly slotSets = new KeyRegistry();
  private readonly insertSlot: Statement;
  private readonly insertSetMember: Statement;
  private readonly insertDeckLemma: Statement;

  constructor(database: Database) {
    this.insertSlot = database.prepare(
      `INSERT INTO slots (slot_key, language, deck, code, features, ${FEATURE_NAMES.map((name) => `"${name}"`).join()})
       VALUES (?, ?, ?, ?, ?, ${FEATURE_NAMES.map(() => '?').join()})`,
    );
    this.insertSetMember = database.prepare(
      'INSERT INTO slot_sets (form_scope, slot_key, slot_set_key) VALUES (?, ?, ?)',
    );
    this.insertDeckLemma = database.prepare(
      `INSERT INTO deck_lemmas (language, deck, form_scope, frequency_rank, lemma_key, slot_set_key,
         form_count)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
    );
  }

  private getOrCreateSlotKey(entry: LexiconEntry, deck: Deck, cell: Features): number {
    const features = deck === 'noun' ? { ...cell, gender: entry.gender ?? undefined } : cell;
    const featureValues = FEATURE_NAMES.map((name) => features[name] ?? null);
    const signature = `${entry.language} ${deck} ${featureValues.join()}`;
    return this.slots.getOrCreateKey(signature, (key) =>
      this.insertSlot.run([
        key,
        entry.language,
        deck,
        getSlotCode(cell),
        JSON.stringify(features),
        ...featureValues,
      ]),
    );
  }

  private getOrCreateSlotSetKey(formScope: string, forms: SlottedForm[]): number {
    const slotKeys = forms.map(({ slotKey }) => slotKey);
    return this.slotSets.getOrCreateKey(`${formScope} ${slotKeys.join()}`, (key) => {
      for (const slotKey of slotKeys) this.insertSetMember.run([formScope, slotKey, key]);
    });
  }

  /** Returns the forms in `slotKey` order, and inserts each slot that no earlier lemma had. */
  assignSlots(entry: LexiconEntry, forms: StudyForm[]): SlottedForm[] {
    const usedSlotKeys = new Set<number>();
    const slottedForms = forms.map((form, studyOrder): SlottedForm => {
      const deck = getDeck(entry, form.features);
      const slotKey = this.getOrCreateSlotKey(entry, deck, form.features);
      if (usedSlotKeys.has(slotKey)) {
        throw new Error(`"${entry.id}" has two forms in the slot "${getSlotCode(form.features)}"`);
      }
      usedSlotKeys.add(slotKey);
      return { form, studyOrder, deck, slotKey };
    });
    return slottedForms.sort((first, second) => first.slotKey - second.slotKey);
  }

  writeDeckLemmas({ lemmaKey, frequencyRank, entry }: RankedLemma, forms: SlottedForm[]): void {
    const formsByScope = { all: forms, common: forms.filter(({ form }) => form.isCommon) };
    for (const [formScope, scopeForms] of Object.entries(formsByScope)) {
      for (const deck of DECKS) {
        const deckForms = scopeForms.filter((form) => form.deck === deck);
        if (deckForms.length === 0) continue;
        this.insertDeckLemma.run([
          entry.language,
          deck,
          formScope,
          frequencyRank,
          lemmaKey,
          this.getOrCreateSlotSetKey(formScope, deckForms),
          deckForms.length,
        ]);
      }
    }
  }
}
