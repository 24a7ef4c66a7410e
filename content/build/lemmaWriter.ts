import type { Etymology } from '@/lib/lexicon/etymology';

import { createGlossDefinitions } from '../dictionaries/loadDefinitions';
import { deriveGlossInflections, isFeatureless } from '../glosses/deriveGlossInflections';
import { GREEK_TEXT_PATTERN } from '../lexicon/readTable';
import { isSpelledLikeHeadword } from '../studyOrder/orderStudyForms';
import type { StudyForm } from '../types';
import type { RankedLemma } from './rankedLemmas';
import type { RowBuffer, RowInserter } from './rowBuffer';
import { SearchIndexWriter } from './searchIndexWriter';
import { SlotWriter } from './slotWriter';

export interface DetailedLemma extends RankedLemma {
  ipa: string;
  etymology: Etymology | undefined;
}

const BASIS_POINTS_PER_UNIT = 10_000;

function convertToBasisPoints(share: number): number {
  return Math.round(share * BASIS_POINTS_PER_UNIT);
}

function countsAsCitation(form: StudyForm, headword: string): boolean {
  return (
    form.isCitation || (isSpelledLikeHeadword(form, headword) && !isFeatureless(form.features))
  );
}

function validateSpelling(lemmaId: string, spelling: string): void {
  if (!GREEK_TEXT_PATTERN.test(spelling)) {
    throw new Error(`"${lemmaId}" has the form "${spelling}": expected Greek letters in NFC`);
  }
}

function validateForms(lemmaId: string, forms: StudyForm[]): void {
  if (forms.length === 0) throw new Error(`"${lemmaId}" has no forms`);
  for (const { text, alternatives } of forms) {
    validateSpelling(lemmaId, text);
    for (const alternative of alternatives) validateSpelling(lemmaId, alternative);
  }
}

/** Writes every row that follows from a lexicon entry. The definition is the entry's own gloss. */
export class LemmaWriter {
  private readonly slotWriter: SlotWriter;
  private readonly searchIndexWriter: SearchIndexWriter;
  private readonly insertLemma: RowInserter;
  private readonly insertDetails: RowInserter;
  private readonly insertForm: RowInserter;

  constructor(rowBuffer: RowBuffer) {
    this.slotWriter = new SlotWriter(rowBuffer);
    this.searchIndexWriter = new SearchIndexWriter(rowBuffer);
    this.insertLemma = rowBuffer.prepareInsert('INSERT INTO lemmas', [
      'lemma_key',
      'lemma_id',
      'language',
      'frequency_rank',
      'frequency_per_million',
      'headword',
      'part_of_speech',
      'gender',
      'gloss',
      'gloss_inflections',
      'citation_share_basis_points',
    ]);
    this.insertDetails = rowBuffer.prepareInsert('INSERT INTO lemma_details', [
      'lemma_key',
      'citation_suffix',
      'principal_parts',
      'ipa',
      'etymology',
      'definitions',
    ]);
    this.insertForm = rowBuffer.prepareInsert('INSERT INTO forms', [
      'lemma_key',
      'slot_key',
      'study_order',
      'text',
      'alternatives',
      'ending_index',
      'is_common',
      'share_basis_points',
    ]);
  }

  writeSearchTerms(lemma: RankedLemma): void {
    this.searchIndexWriter.writeTerms(lemma);
  }

  /** Writes all rows but the search terms. */
  writeLemma(lemma: DetailedLemma): void {
    const { lemmaKey, frequencyRank, entry, ipa, etymology } = lemma;
    const { forms, citationSuffix, principalParts } = entry.generateParadigm();
    validateForms(entry.id, forms);
    const cells = forms.map((form) => form.features);
    const citationForms = forms.filter((form) => countsAsCitation(form, entry.headword));

    this.insertLemma([
      lemmaKey,
      entry.id,
      entry.language,
      frequencyRank,
      entry.frequencyPerMillion,
      entry.headword,
      entry.partOfSpeech,
      entry.gender,
      entry.gloss,
      JSON.stringify(deriveGlossInflections(entry, cells)),
      convertToBasisPoints(citationForms.reduce((sum, form) => sum + form.share, 0)),
    ]);
    this.insertDetails([
      lemmaKey,
      citationSuffix,
      JSON.stringify(principalParts),
      ipa,
      etymology ? JSON.stringify(etymology) : null,
      JSON.stringify(createGlossDefinitions(entry)),
    ]);

    const slottedForms = this.slotWriter.assignSlots(entry, forms);
    for (const { form, slotKey, studyOrder } of slottedForms) {
      this.insertForm([
        lemmaKey,
        slotKey,
        studyOrder,
        form.text,
        form.alternatives.length > 0 ? form.alternatives.join('|') : null,
        form.endingIndex,
        Number(form.isCommon),
        citationForms.includes(form) ? 0 : convertToBasisPoints(form.share),
      ]);
    }
    this.slotWriter.writeDeckLemmas(lemma, slottedForms);
    this.searchIndexWriter.writeStemsAndEndings(lemma, slottedForms);
  }
}
