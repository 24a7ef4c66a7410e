import { groupByKeys } from '../../groupByKeys';
import { createExactKey, createLooseKey } from './spellings';

/** An entry that has not been parsed. Only about a tenth of LSJ is ever needed. */
export interface RawEntry {
  /** The position of the entry in the dictionary. */
  index: number;
  headword: string;
  /** Other spellings and subordinate headwords. */
  variants: string[];
  /** UTF-8, which takes half the memory of a string that contains Greek. */
  xmlBytes: Buffer;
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

const ENTRY_START_TAG = Buffer.from('<div2');
const ENTRY_END_TAG = Buffer.from('</div2>');
const HEADWORD_START_TAG = Buffer.from('<head');
const VARIANT_START_TAG = Buffer.from('<orth');

function findAllIndexes(bytes: Buffer, tag: Buffer): number[] {
  const indexes: number[] = [];
  for (let index = bytes.indexOf(tag); index >= 0; index = bytes.indexOf(tag, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}

function splitEntries(fileBytes: Buffer): Buffer[] {
  return findAllIndexes(fileBytes, ENTRY_START_TAG).map((startIndex) => {
    const endIndex = fileBytes.indexOf(ENTRY_END_TAG, startIndex) + ENTRY_END_TAG.length;
    return fileBytes.subarray(startIndex, endIndex);
  });
}

/** Returns the leading text of each element that opens with `startTag`. */
function readElementTexts(xmlBytes: Buffer, startTag: Buffer): string[] {
  return findAllIndexes(xmlBytes, startTag).map((tagIndex) => {
    const textIndex = xmlBytes.indexOf('>', tagIndex) + 1;
    return xmlBytes.toString('utf8', textIndex, xmlBytes.indexOf('<', textIndex));
  });
}

function createRawEntry(xmlBytes: Buffer, index: number): RawEntry {
  const [headword = ''] = readElementTexts(xmlBytes, HEADWORD_START_TAG);
  const variants = readElementTexts(xmlBytes, VARIANT_START_TAG);
  return { index, headword, variants, xmlBytes };
}

function listHeadwords({ headword }: RawEntry): string[] {
  return headword.split(', ');
}

function createFinder(
  entries: RawEntry[],
  listSpellings: (entry: RawEntry) => string[],
  createKey: (spelling: string) => string,
): EntryFinder {
  const entriesByKey = groupByKeys(entries, (entry) => listSpellings(entry).map(createKey));
  return (spelling) => entriesByKey.get(createKey(spelling)) ?? [];
}

export function createEntryIndex(xmlFiles: Buffer[]): EntryIndex {
  const entries = xmlFiles.flatMap(splitEntries).map(createRawEntry);
  return {
    entries,
    findByHeadword: createFinder(entries, listHeadwords, createExactKey),
    findByLooseHeadword: createFinder(entries, listHeadwords, createLooseKey),
    findByVariant: createFinder(entries, ({ variants }) => variants, createExactKey),
  };
}
