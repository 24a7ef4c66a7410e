import type { EntryIndex, RawEntry } from './entryIndex';
import type { LsjEntry } from './parseEntry';
import { createLooseKey } from './spellings';
import { getHeading, readTranslations } from './translations';

export interface CrossReference {
  target: RawEntry;
  /** False if the target may be a related word with other senses, as in "Adv. of σοφός". */
  isSynonym: boolean;
}

/** "foreg." and "sq." are the preceding and the following entry. */
const REFERENCE_PATTERN =
  /(=|\bv\.(?: sub)?|\bfor|\bof|\bfrom) ?(\p{Script=Greek}[\p{Script=Greek}\p{M}]+|foreg\.|sq\.)( [IV\d])?/gu;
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
  if ([entry.preamble, firstSection].flatMap(readTranslations).length > 0) return [];
  const opening = `${entry.preamble} ${getHeading(firstSection)}`;
  return [...opening.matchAll(REFERENCE_PATTERN)].flatMap(
    ([, marker, targetName = '', sectionNumber]) => {
      const targets = findTargets(entryIndex, rawEntry, targetName);
      const namesWholeEntry = targets.length === 1 && sectionNumber === undefined;
      const isDerivation = marker === 'of' || marker === 'from';
      return targets.map((target) => ({
        target,
        isSynonym:
          namesWholeEntry &&
          !isDerivation &&
          (marker === '=' || getEnding(target) === getEnding(rawEntry)),
      }));
    },
  );
}
