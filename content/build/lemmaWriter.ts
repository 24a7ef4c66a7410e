import type { Database, Statement } from 'sql.js';

import type { Etymology } from '@/lib/lexicon/etymology';

import { createGlossDefinitions } from '../dictionaries/loadDefinitions';
import { deriveGlossInflections, isFeatureless } from '../glosses/deriveGlossInflections';
import { transcribeToIpa } from '../ipa/transcribe';
import { GREEK_TEXT_PATTERN } from '../lexicon/readTable';
import { isSpelledLikeHeadword } from '../studyOrder/orderStudyForms';
import type { StudyForm } from '../types';
import type { RankedLemma } from './rankedLemmas';
import { SearchIndexWriter } from './searchIndexWriter';
import { SlotWriter } from './slotWriter';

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

/** Writes every row that follows from one lexicon entry. The definition is the entry's own gloss. */
export class LemmaWriter {
  private readonly slotWriter: SlotWriter;
  private readonly searchIndexWriter: SearchIndexWriter;
  private readonly insertLemma: Statement;
  private readonly insertDetails: Statement;
  private readonly insertForm: Statement;

  constructor(database: Database) {
    this.slotWriter = new SlotWriter(database);
    this.searchIndexWriter = new SearchIndexWriter(database);
    this.insertLemma = database.prepare(
      `INSERT INTO lemmas (lemma_key, lemma_id, language, frequency_rank, frequency_per_million,
         headword, part_of_speech, gender, gloss, gloss_inflections, citation_share_basis_points)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    );
    this.insertDetails = database.prepare(
      `INSERT INTO lemma_details (lemma_key, citation_suffix, principal_parts, ipa, etymology,
         definitions)
       VALUES (?, ?, ?, ?, ?, ?)`,
    );
    this.insertForm = database.prepare(
      `INSERT INTO forms (lemma_key, slot_key, study_order, text, alternatives, ending_index,
         is_common, share_basis_points)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    );
  }

  writeLemma(lemma: RankedLemma, etymology: Etymology | undefined): void {
    const { lemmaKey, frequencyRank, entry } = lemma;
    const { forms, citationSuffix, principalParts } = entry.generateParadigm();
    validateForms(entry.id, forms);
    const cells = forms.map((form) => form.features);
    const citationForms = forms.filter((form) => countsAsCitation(form, entry.headword));

    this.insertLemma.run([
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
    this.insertDetails.run([
      lemmaKey,
      citationSuffix,
      JSON.stringify(principalParts),
      transcribeToIpa(entry.phoneticSpelling, entry.language),
      etymology ? JSON.stringify(etymology) : null,
      JSON.stringify(createGlossDefinitions(entry)),
    ]);

    const slottedForms = this.slotWriter.assignSlots(entry, forms);
    for (const { form, slotKey, studyOrder } of slottedForms) {
      this.insertForm.run([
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
    this.searchIndexWriter.writeLemma(lemma, slottedForms);
  }
}
