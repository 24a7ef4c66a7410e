import type { Language } from '@/lib/grammar/categories';
import { FEATURE_NAMES } from '@/lib/grammar/features';
import { convertToMonotonic } from '@/lib/greek/monotonic';
import { formatEtymology } from '@/lib/lexicon/etymology';
import { getFormGloss, readLemmaForms, type Form } from '@/lib/lexicon/forms';
import { readLemmaEntry, type LemmaEntry } from '@/lib/lexicon/lemmas';
import type { SqlReader } from '@/services/database';

function serializeForm(form: Form, language: Language): object {
  return {
    id: form.id,
    lemmaId: form.lemmaId,
    text: form.text,
    textMonotonic: language === 'ancient' ? convertToMonotonic(form.text) : form.text,
    alternatives: form.alternatives,
    ...Object.fromEntries(FEATURE_NAMES.map((name) => [name, form.features[name] ?? null])),
    glossEn: getFormGloss(form),
    deck: form.deck,
    isCommon: form.isCommon,
  };
}

function serializeLemma(entry: LemmaEntry, forms: Form[]): string {
  return JSON.stringify({
    id: entry.id,
    lang: entry.language,
    headword: entry.headword,
    pos: entry.partOfSpeech,
    gender: entry.gender,
    freqRank: entry.frequencyRank,
    ipa: entry.ipa,
    audioKey: entry.audioKey,
    etymology: formatEtymology(entry.etymology),
    definitions: entry.definitions.map(({ text, source }) => ({ text, source })),
    gloss: entry.gloss,
    forms: forms.map((form) => serializeForm(form, entry.language)),
  });
}

/** Yields one JSON line per lemma in rank order: all of them, or those with `headword`. */
export async function* exportLemmas(
  reader: SqlReader,
  language: Language,
  headword?: string,
): AsyncGenerator<string> {
  const rows = await reader.queryRows<{ id: string }>(
    `SELECT lemma_id AS id FROM lemmas
     WHERE language = $language AND ($headword IS NULL OR headword = $headword)
     ORDER BY frequency_rank`,
    { $language: language, $headword: headword?.normalize('NFC') ?? null },
  );
  if (rows.length === 0) throw new Error(`No ${language} lemma has the headword "${headword}"`);

  for (const { id } of rows) {
    const entry = await readLemmaEntry(reader, id);
    if (!entry) throw new Error(`Lemma "${id}" has no row in lemma_details`);
    yield `${serializeLemma(entry, await readLemmaForms(reader, id))}\n`;
  }
}
