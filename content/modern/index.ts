import type { InflectedForm, LexiconEntry, Paradigm } from '../types';
import { convertCellsToForms } from './cells';
import { findPrincipalParts, formatCitationSuffix } from './citation';
import { selectCommonForms } from './commonForms';
import { readLemmas, type Lemma } from './lexicon/readLemmas';
import { markGlides } from './phonology/synizesis';

function findCitationForm(forms: InflectedForm[], { headword, location }: Lemma): InflectedForm {
  const citationForm = forms.find(({ text }) => text === headword);
  if (!citationForm) {
    throw new Error(`${location}: headword "${headword}" is not among the forms of its row`);
  }
  return citationForm;
}

function generateParadigm(lemma: Lemma, rank: number): Paradigm {
  const forms = convertCellsToForms(lemma.generateCells());
  const citationForm = findCitationForm(forms, lemma);
  return {
    forms: selectCommonForms({ lemma, rank, forms, citationForm }),
    citationSuffix: formatCitationSuffix(forms, citationForm, lemma.gender),
    principalParts: findPrincipalParts(forms).map(({ text }) => text),
  };
}

/** Returns the Modern Greek lexicon in rank order. */
export function readModernLexicon(): LexiconEntry[] {
  return readLemmas().map((lemma, index) => ({
    id: lemma.id,
    language: 'modern',
    headword: lemma.headword,
    alternativeHeadwords: lemma.variants,
    phoneticSpelling: markGlides(lemma.headword, lemma.synizesis),
    partOfSpeech: lemma.partOfSpeech,
    gender: lemma.gender[0] ?? null,
    frequencyPerMillion: lemma.frequency,
    gloss: lemma.gloss,
    usage: lemma.usage,
    otherGlosses: lemma.otherGlosses,
    etymology: lemma.etymology,
    location: lemma.location,
    generateParadigm: () => generateParadigm(lemma, index + 1),
  }));
}
