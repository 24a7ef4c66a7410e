import { LANGUAGES, type Language } from '@/lib/grammar/categories';
import type { Definition, DefinitionSource, Sense } from '@/lib/lexicon/definitions';

import {
  listPinnedFiles,
  readPinnedFile,
  SourceUnavailableError,
  type PinnedFile,
} from '../sources/pinnedFiles';
import type { LexiconEntry } from '../types';
import { createLsjDictionary } from './lsj/dictionary';
import { readOverrides, type Override } from './overrides';
import type { Dictionary } from './types';
import { createWiktionaryDictionary } from './wiktionary/dictionary';

export interface DefinitionOptions {
  isRelease: boolean;
  readFile?: (file: PinnedFile) => Promise<Buffer>;
}

export interface LoadedDefinitions {
  /** At least one definition for every entry. */
  definitionsById: Map<string, Definition[]>;
  /** False if the dictionaries were unavailable, so that every definition is a gloss. */
  hasDictionaries: boolean;
}

interface DictionarySource {
  source: DefinitionSource;
  repository: string;
  createDictionary: (files: Buffer[]) => Dictionary;
}

const DICTIONARY_SOURCES: Record<Language, DictionarySource> = {
  ancient: {
    source: 'LSJ',
    repository: 'helmadik/LSJLogeion',
    createDictionary: createLsjDictionary,
  },
  modern: {
    source: 'Wiktionary',
    repository: 'threedlite/classicsviewer',
    createDictionary: ([pagesJson]) =>
      createWiktionaryDictionary(JSON.parse(String(pagesJson)) as Record<string, string>),
  },
};

/** Returns the definitions of a lemma that no dictionary defines. */
export function createGlossDefinitions({ gloss }: Pick<LexiconEntry, 'gloss'>): Definition[] {
  return [{ level: 1, text: gloss, source: 'Deltos' }];
}

async function openDictionary(
  { repository, createDictionary }: DictionarySource,
  { readFile = readPinnedFile }: DefinitionOptions,
): Promise<Dictionary> {
  const files: Buffer[] = [];
  for (const file of listPinnedFiles(repository)) files.push(await readFile(file));
  return createDictionary(files);
}

function findSenses(
  entry: LexiconEntry,
  dictionary: Dictionary,
  override: Override | undefined,
): Sense[] {
  if (override === undefined) return dictionary.findSenses(entry);
  const { reference, location } = override;
  if (reference === null) return [];

  const senses = dictionary.getSenses(reference, entry);
  if (senses.length === 0) {
    throw new Error(`${location}: no senses for "${entry.id}" in ${JSON.stringify(reference)}`);
  }
  return senses;
}

async function lookUpEntries(
  entries: LexiconEntry[],
  dictionarySource: DictionarySource,
  options: DefinitionOptions,
): Promise<[id: string, definitions: Definition[]][]> {
  const { source } = dictionarySource;
  const overrides = readOverrides();
  const dictionary = await openDictionary(dictionarySource, options);
  return entries.map((entry) => {
    const senses = findSenses(entry, dictionary, overrides.get(entry.id));
    const definitions = senses.map(({ level, text }) => ({ level, text, source }));
    return [entry.id, definitions.length > 0 ? definitions : createGlossDefinitions(entry)];
  });
}

/** Looks up `entries` of both languages. In a release build, unavailable sources are an error. */
export async function loadDefinitions(
  entries: LexiconEntry[],
  options: DefinitionOptions,
): Promise<LoadedDefinitions> {
  try {
    const results = [];
    // One language at a time, so that only one dictionary is in memory.
    for (const language of LANGUAGES) {
      const languageEntries = entries.filter((entry) => entry.language === language);
      results.push(await lookUpEntries(languageEntries, DICTIONARY_SOURCES[language], options));
    }
    return { definitionsById: new Map(results.flat()), hasDictionaries: true };
  } catch (error) {
    if (options.isRelease || !(error instanceof SourceUnavailableError)) throw error;
    console.warn(
      `${error.message}\nThis development build uses the lexicon's glosses as definitions. For LSJ and Wiktionary, connect to the network or set DELTOS_SOURCES_DIRECTORY.`,
    );
    const definitionsById = new Map(
      entries.map((entry) => [entry.id, createGlossDefinitions(entry)]),
    );
    return { definitionsById, hasDictionaries: false };
  }
}
