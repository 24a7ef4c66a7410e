import { createExactKey, createLooseKey } from './spellings';

/** An entry that has not been parsed. Only about a tenth of LSJ is ever needed. */
export interface RawEntry {
  /** The position of the entry in the dictionary. */
  index: number;
  headword: string;
  xml: string;
}

type EntryFinder = (spelling: string) => RawEntry[];

export interface EntryIndex {
  entries: RawEntry[];
  /** Returns the homographs that have `spelling` as their headword, in dictionary order. */
  findByHeadword: EntryFinder;
  /** Like `findByHeadword`, but ignores accents, iota subscripts and case. */
  findByLooseHeadword: EntryFinder;
  /** Returns the entries that list `spelling` as a variant or a subordinate headword. */
  findByVariant: EntryFinder;
}

const HEADWORD_PATTERN = /<head[^>]*>([^<]*)/;
const VARIANT_PATTERN = /<orth[^>]*>([^<]*)/g;

function splitEntries(fileXml: string): string[] {
  const chunks = fileXml.split('</div2>').slice(0, -1);
  return chunks.map((chunk) => `${chunk.slice(chunk.indexOf('<div2'))}</div2>`);
}

function listHeadwords({ headword }: RawEntry): string[] {
  return headword.split(', ');
}

function listVariants({ xml }: RawEntry): string[] {
  return [...xml.matchAll(VARIANT_PATTERN)].map(([, variant = '']) => variant);
}

function createFinder(
  entries: RawEntry[],
  listSpellings: (entry: RawEntry) => string[],
  createKey: (spelling: string) => string,
): EntryFinder {
  const entriesByKey = new Map<string, RawEntry[]>();
  for (const entry of entries) {
    for (const key of new Set(listSpellings(entry).map(createKey))) {
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
    }
  }
  return (spelling) => entriesByKey.get(createKey(spelling)) ?? [];
}

export function createEntryIndex(xmlFiles: string[]): EntryIndex {
  const entries = xmlFiles
    .flatMap(splitEntries)
    .map((xml, index) => ({ index, headword: HEADWORD_PATTERN.exec(xml)?.[1] ?? '', xml }));
  return {
    entries,
    findByHeadword: createFinder(entries, listHeadwords, createExactKey),
    findByLooseHeadword: createFinder(entries, listHeadwords, createLooseKey),
    findByVariant: createFinder(entries, listVariants, createExactKey),
  };
}
