import type { Language } from '@/lib/grammar/categories';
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

const LSJ_REPOSITORY = 'helmadik/LSJLogeion';
const WIKTIONARY_REPOSITORY = 'threedlite/classicsviewer';
const DICTIONARY_SOURCES: Record<Language, DefinitionSource> = {
  ancient: 'LSJ',
  modern: 'Wiktionary',
};

/** Returns the definitions of a lemma that no dictionary defines. */
export function createGlossDefinitions({ gloss }: Pick<LexiconEntry, 'gloss'>): Definition[] {
  return [{ level: 1, text: gloss, source: 'Deltos' }];
}

/** Returns null if the files are unavailable and the build is not a release. */
async function openDictionaries({
  isRelease,
  readFile = readPinnedFile,
}: DefinitionOptions): Promise<Record<Language, Dictionary> | null> {
  async function readRepository(repository: string): Promise<Buffer[]> {
    const contents: Buffer[] = [];
    for (const file of listPinnedFiles(repository)) contents.push(await readFile(file));
    return contents;
  }

  try {
    const lsjFiles = await readRepository(LSJ_REPOSITORY);
    const [wiktionaryJson = ''] = await readRepository(WIKTIONARY_REPOSITORY);
    return {
      ancient: createLsjDictionary(lsjFiles),
      modern: createWiktionaryDictionary(
        JSON.parse(wiktionaryJson.toString()) as Record<string, string>,
      ),
    };
  } catch (error) {
    if (isRelease || !(error instanceof SourceUnavailableError)) throw error;
    console.warn(
      `${error.message}\nThis development build uses the lexicon's glosses as definitions. For LSJ and Wiktionary, connect to the network or set DELTOS_SOURCES_DIRECTORY.`,
    );
    return null;
  }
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

/** Looks up `entries` of both languages. In a release build, unavailable sources are an error. */
export async function loadDefinitions(
  entries: LexiconEntry[],
  options: DefinitionOptions,
): Promise<LoadedDefinitions> {
  const overrides = readOverrides();
  const dictionaries = await openDictionaries(options);
  const definitionsById = new Map<string, Definition[]>();
  for (const entry of entries) {
    const { id, language } = entry;
    const senses = dictionaries ? findSenses(entry, dictionaries[language], overrides.get(id)) : [];
    const definitions = senses.map((sense) => ({ ...sense, source: DICTIONARY_SOURCES[language] }));
    definitionsById.set(id, definitions.length > 0 ? definitions : createGlossDefinitions(entry));
  }
  return { definitionsById, hasDictionaries: dictionaries !== null };
}
