import type { Etymology } from '@/lib/lexicon/etymology';

import { createGlossDefinitions } from '../dictionaries/loadDefinitions';
import { deriveGlossInflections, isFeatureless } from '../glosses/deriveGlossInflections';
import { transcribeToIpa } from '../ipa/transcribe';
import { GREEK_TEXT_PATTERN } from '../lexicon/readTable';
import { isSpelledLikeHeadword } from '../studyOrder/orderStudyForms';
import type { Paradigm, StudyForm } from '../types';
import type { RankedLemma } from './rankedLemmas';
import type { RowBuffer, RowInserter } from './rowBuffer';
import { SearchIndexWriter } from './searchIndexWriter';
import { SlotWriter } from './slotWriter';

interface InflectedLemma extends RankedLemma {
  paradigm: Paradigm;
  /** The forms whose shares count toward the lemma instead of a card. */
  citationForms: StudyForm[];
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

function addLocation(error: unknown, location: string): Error {
  const message = error instanceof Error ? error.message : String(error);
  return new Error(message.startsWith(location) ? message : `${location}: ${message}`, {
    cause: error,
  });
}

/** Returns the result of `step` for each lemma. An error names the location of the lemma's row. */
function runStep<Lemma extends RankedLemma, Result>(
  lemmas: Lemma[],
  step: (lemma: Lemma) => Result,
): Result[] {
  return lemmas.map((lemma) => {
    try {
      return step(lemma);
    } catch (error) {
      throw addLocation(error, lemma.entry.location);
    }
  });
}

/** Writes every row that follows from a lexicon entry. The definition is the entry's own gloss. */
export class LemmaWriter {
  private readonly slotWriter: SlotWriter;
  private readonly searchIndexWriter: SearchIndexWriter;
  private readonly insertLemma: RowInserter;
  private readonly insertDetails: RowInserter;
  private readonly insertForm: RowInserter;

  constructor(
    rowBuffer: RowBuffer,
    private readonly etymologiesById: Map<string, Etymology>,
  ) {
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

  /**
   * Runs each step for all `lemmas` before the next step. The code and tables of a step then stay
   * in the processor's cache, which is much faster than running all steps for one lemma at a time.
   */
  writeLemmas(lemmas: RankedLemma[]): void {
    const inflectedLemmas = runStep(lemmas, (lemma) => this.inflectLemma(lemma));
    runStep(inflectedLemmas, (lemma) => this.writeLemma(lemma));
    runStep(inflectedLemmas, (lemma) => this.writeDetails(lemma));
    runStep(inflectedLemmas, (lemma) => this.writeForms(lemma));
    runStep(lemmas, (lemma) => this.searchIndexWriter.writeTerms(lemma));
  }

  private inflectLemma(lemma: RankedLemma): InflectedLemma {
    const { entry } = lemma;
    const paradigm = entry.generateParadigm();
    validateForms(entry.id, paradigm.forms);
    return {
      paradigm,
      citationForms: paradigm.forms.filter((form) => countsAsCitation(form, entry.headword)),
      ...lemma,
    };
  }

  private writeLemma(lemma: InflectedLemma): void {
    const { lemmaKey, frequencyRank, entry, paradigm, citationForms } = lemma;
    const cells = paradigm.forms.map((form) => form.features);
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
  }

  private writeDetails({ lemmaKey, entry, paradigm }: InflectedLemma): void {
    const etymology = this.etymologiesById.get(entry.id);
    this.insertDetails([
      lemmaKey,
      paradigm.citationSuffix,
      JSON.stringify(paradigm.principalParts),
      transcribeToIpa(entry.phoneticSpelling, entry.language),
      etymology ? JSON.stringify(etymology) : null,
      JSON.stringify(createGlossDefinitions(entry)),
    ]);
  }

  private writeForms(lemma: InflectedLemma): void {
    const { lemmaKey, entry, paradigm, citationForms } = lemma;
    const slottedForms = this.slotWriter.assignSlots(entry, paradigm.forms);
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
