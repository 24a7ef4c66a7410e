import type { Language } from '@/lib/grammar/categories';
import type { Definition, DefinitionSource } from '@/lib/lexicon/definitions';

import {
  listPinnedFiles,
  readPinnedFile,
  SourceUnavailableError,
  type PinnedFile,
} from '../sources/pinnedFiles';
import type { LexiconEntry } from '../types';
import { createLsjDictionary } from './lsj/dictionary';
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
  async function readRepository(repository: string): Promise<string[]> {
    const texts: string[] = [];
    for (const file of listPinnedFiles(repository)) texts.push((await readFile(file)).toString());
    return texts;
  }

  try {
    const lsjFiles = await readRepository(LSJ_REPOSITORY);
    const [wiktionaryJson = ''] = await readRepository(WIKTIONARY_REPOSITORY);
    return {
      ancient: createLsjDictionary(lsjFiles),
      modern: createWiktionaryDictionary(JSON.parse(wiktionaryJson) as Record<string, string>),
    };
  } catch (error) {
    if (isRelease || !(error instanceof SourceUnavailableError)) throw error;
    console.warn(
      `${error.message}\nThis development build uses the lexicon's glosses as definitions. For LSJ and Wiktionary, connect to the network or set DELTOS_SOURCES_DIRECTORY.`,
    );
    return null;
  }
}

function findDefinitions(entry: LexiconEntry, dictionary: Dictionary | undefined): Definition[] {
  const senses = dictionary?.findSenses(entry) ?? [];
  const source = DICTIONARY_SOURCES[entry.language];
  return senses.length > 0
    ? senses.map((sense) => ({ ...sense, source }))
    : createGlossDefinitions(entry);
}

/** Looks up `entries` of both languages. In a release build, unavailable sources are an error. */
export async function loadDefinitions(
  entries: LexiconEntry[],
  options: DefinitionOptions,
): Promise<LoadedDefinitions> {
  const dictionaries = await openDictionaries(options);
  return {
    definitionsById: new Map(
      entries.map((entry) => [entry.id, findDefinitions(entry, dictionaries?.[entry.language])]),
    ),
    hasDictionaries: dictionaries !== null,
  };
}
