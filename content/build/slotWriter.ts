import { DECKS, LANGUAGES, type Deck, type Language } from '@/lib/grammar/categories';
import { FEATURE_NAMES, FEATURE_VALUES, type Features } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';

import { isFeatureless } from '../glosses/deriveGlossInflections';
import { getOrCreateValue } from '../memoize';
import type { LexiconEntry, StudyForm } from '../types';
import { KeyRegistry } from './keyRegistry';
import type { RankedLemma } from './rankedLemmas';
import type { RowBuffer, RowInserter } from './rowBuffer';

interface Slot {
  deck: Deck;
  slotKey: number;
}

export interface SlottedForm extends Slot {
  form: StudyForm;
  studyOrder: number;
}

function getDeck(entry: LexiconEntry, features: Features): Deck {
  if (isFeatureless(features)) return 'other';
  return features.mood === 'participle' ? 'participle' : entry.partOfSpeech;
}

/** Returns a distinct integer per slot, with one digit per property. A string would be slower. */
function encodeSlot(language: Language, deck: Deck, features: Features): number {
  let signature = LANGUAGES.indexOf(language) * DECKS.length + DECKS.indexOf(deck);
  for (const name of FEATURE_NAMES) {
    const values: readonly unknown[] = FEATURE_VALUES[name];
    signature = signature * (values.length + 1) + values.indexOf(features[name]) + 1;
  }
  return signature;
}

/** Writes `slots`, `slot_sets` and `deck_lemmas`. */
export class SlotWriter {
  private readonly slots = new KeyRegistry();
  /** Most forms are those of Ancient verbs, which share the `Features` object of each cell. */
  private readonly ancientVerbSlots = new WeakMap<Features, Slot>();
  private readonly slotSets = new KeyRegistry();
  private readonly insertSlot: RowInserter;
  private readonly insertSetMember: RowInserter;
  private readonly insertDeckLemma: RowInserter;

  constructor(rowBuffer: RowBuffer) {
    this.insertSlot = rowBuffer.prepareInsert('INSERT INTO slots', [
      'slot_key',
      'language',
      'deck',
      'code',
      ...FEATURE_NAMES,
    ]);
    this.insertSetMember = rowBuffer.prepareInsert('INSERT INTO slot_sets', [
      'form_scope',
      'slot_key',
      'slot_set_key',
    ]);
    this.insertDeckLemma = rowBuffer.prepareInsert('INSERT INTO deck_lemmas', [
      'language',
      'deck',
      'form_scope',
      'frequency_rank',
      'lemma_key',
      'slot_set_key',
      'form_count',
    ]);
  }

  private getOrCreateSlot(entry: LexiconEntry, cell: Features): Slot {
    const deck = getDeck(entry, cell);
    const features =
      deck === 'noun' ? Object.assign({}, cell, { gender: entry.gender ?? undefined }) : cell;
    const slotKey = this.slots.getOrCreateKey(encodeSlot(entry.language, deck, features), (key) => {
      const featureValues = FEATURE_NAMES.map((name) => features[name] ?? null);
      this.insertSlot([key, entry.language, deck, getSlotCode(cell), ...featureValues]);
    });
    return { deck, slotKey };
  }

  private getOrCreateSlotSetKey(formScope: string, forms: SlottedForm[]): number {
    const slotKeys = forms.map(({ slotKey }) => slotKey);
    return this.slotSets.getOrCreateKey(`${formScope} ${slotKeys.join()}`, (key) => {
      for (const slotKey of slotKeys) this.insertSetMember([formScope, slotKey, key]);
    });
  }

  /** Returns the forms in `slotKey` order, and inserts each slot that no earlier lemma had. */
  assignSlots(entry: LexiconEntry, forms: StudyForm[]): SlottedForm[] {
    const isAncientVerb = entry.language === 'ancient' && entry.partOfSpeech === 'verb';
    const resolveSlot = (cell: Features): Slot => this.getOrCreateSlot(entry, cell);
    const slottedForms = forms
      .map((form, studyOrder): SlottedForm => {
        const { deck, slotKey } = isAncientVerb
          ? getOrCreateValue(this.ancientVerbSlots, form.features, resolveSlot)
          : resolveSlot(form.features);
        return { form, studyOrder, deck, slotKey };
      })
      .sort((first, second) => first.slotKey - second.slotKey);

    const duplicate = slottedForms.find(
      ({ slotKey }, index) => slotKey === slottedForms[index + 1]?.slotKey,
    );
    if (duplicate) {
      throw new Error(
        `"${entry.id}" has two forms in the slot "${getSlotCode(duplicate.form.features)}"`,
      );
    }
    return slottedForms;
  }

  writeDeckLemmas({ lemmaKey, frequencyRank, entry }: RankedLemma, forms: SlottedForm[]): void {
    const formsByScope = { all: forms, common: forms.filter(({ form }) => form.isCommon) };
    for (const [formScope, scopeForms] of Object.entries(formsByScope)) {
      for (const deck of DECKS) {
        const deckForms = scopeForms.filter((form) => form.deck === deck);
        if (deckForms.length === 0) continue;
        this.insertDeckLemma([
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
