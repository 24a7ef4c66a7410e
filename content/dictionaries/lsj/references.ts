import type { EntryIndex, RawEntry } from './entryIndex';
import type { LsjEntry } from './parseEntry';
import { createLooseKey } from './spellings';
import { getHeading, readTranslations } from './translations';

export interface CrossReference {
  target: RawEntry;
  /** False if the target may be a related word with other senses, as in "Adv. of σοφός". */
  isSynonym: boolean;
  /** True for "= X" and "= X I", by which the entry's first sense is that of the target. */
  sharesFirstSense: boolean;
  /** How the entry's word is formed from the target, such as "feminine of". */
  derivation: string | undefined;
}

/** "foreg." and "sq." are the preceding and the following entry. */
const REFERENCE_PATTERN =
  /(=|\bv\.(?: sub)?|\bfor|\b(?:(?:[Ff]em|Dim)\. )?of|\bfrom) ?(\p{Script=Greek}[\p{Script=Greek}\p{M}]+|foreg\.|sq\.)(?: ([IV\d]+))?/gu;
const DERIVATIONS: Record<string, string> = {
  'fem. of': 'feminine of',
  'dim. of': 'diminutive of',
};
const ENDING_LENGTH = 2;

function findTargets(entryIndex: EntryIndex, { index }: RawEntry, targetName: string): RawEntry[] {
  if (targetName === 'foreg.') return entryIndex.entries.slice(index - 1, index);
  if (targetName === 'sq.') return entryIndex.entries.slice(index + 1, index + 2);
  return entryIndex.findByHeadword(targetName);
}

function getEnding({ headword }: RawEntry): string {
  return createLooseKey(headword).slice(-ENDING_LENGTH);
}

/** Returns the references, such as "v. πράσσω", of an entry that opens without a translation. */
export function findCrossReferences(
  entryIndex: EntryIndex,
  rawEntry: RawEntry,
  entry: LsjEntry,
): CrossReference[] {
  const firstSection = entry.sections[0]?.markedText ?? '';
  const opening = `${entry.preamble} ${getHeading(firstSection)}`;
  const matches = [...opening.matchAll(REFERENCE_PATTERN)];
  if (matches.length === 0) return [];
  const [firstClause = ''] = firstSection.split('§', 1);
  if ([entry.preamble, firstClause].flatMap(readTranslations).length > 0) return [];

  return matches.flatMap(([, marker = '', targetName = '', sectionNumber]) => {
    const targets = findTargets(entryIndex, rawEntry, targetName);
    const namesWholeEntry = targets.length === 1 && sectionNumber === undefined;
    const isDerivation = marker.endsWith('of') || marker === 'from';
    return targets.map((target) => ({
      target,
      isSynonym:
        namesWholeEntry &&
        !isDerivation &&
        (marker === '=' || getEnding(target) === getEnding(rawEntry)),
      sharesFirstSense:
        marker === '=' && targets.length === 1 && /^[I1]?$/.test(sectionNumber ?? ''),
      derivation: DERIVATIONS[marker.toLowerCase()],
    }));
  });
}
