import { BREVE, DIAERESIS, MACRON } from '@/lib/greek/diacritics';

/** An entry that has not been parsed. Only about a tenth of LSJ is ever needed. */
export interface RawEntry {
  /** The position of the entry in the dictionary. */
  index: number;
  headword: string;
  xml: string;
}

export interface EntryIndex {
  entries: RawEntry[];
  /** Returns the homographs that have `spelling` as their headword, in dictionary order. */
  findByHeadword: (spelling: string) => RawEntry[];
  /** Returns the entries that list `spelling` as a variant or a subordinate headword. */
  findByVariant: (spelling: string) => RawEntry[];
}

const HEADWORD_PATTERN = /<head[^>]*>([^<]*)/;
const VARIANT_PATTERN = /<orth[^>]*>([^<]*)/g;
const IGNORED_CHARACTER_PATTERN = new RegExp(
  `${MACRON}|${BREVE}|${DIAERESIS}|(?<=.)-(?=.)|[*†,. ]`,
  'g',
);

function createKey(spelling: string): string {
  return spelling.normalize('NFD').replace(IGNORED_CHARACTER_PATTERN, '');
}

function splitEntries(fileXml: string): string[] {
  const chunks = fileXml.split('</div2>').slice(0, -1);
  return chunks.map((chunk) => `${chunk.slice(chunk.indexOf('<div2'))}</div2>`);
}

function addEntry(entriesByKey: Map<string, RawEntry[]>, spelling: string, entry: RawEntry): void {
  const key = createKey(spelling);
  entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
}

export function createEntryIndex(xmlFiles: string[]): EntryIndex {
  const entries = xmlFiles
    .flatMap(splitEntries)
    .map((xml, index) => ({ index, headword: HEADWORD_PATTERN.exec(xml)?.[1] ?? '', xml }));
  const entriesByHeadword = new Map<string, RawEntry[]>();
  const entriesByVariant = new Map<string, RawEntry[]>();
  for (const entry of entries) {
    addEntry(entriesByHeadword, entry.headword, entry);
    for (const [, variant = ''] of entry.xml.matchAll(VARIANT_PATTERN)) {
      addEntry(entriesByVariant, variant, entry);
    }
  }
  return {
    entries,
    findByHeadword: (spelling) => entriesByHeadword.get(createKey(spelling)) ?? [],
    findByVariant: (spelling) => entriesByVariant.get(createKey(spelling)) ?? [],
  };
}
