import { z } from 'zod';

import type { ReleaseRecord } from './releaseRecord';

const REASONS_BY_IDENTIFIER = z.record(z.string(), z.string().min(1));

export const RETIREMENTS_SCHEMA = z.strictObject({
  lemmaIds: REASONS_BY_IDENTIFIER,
  slotCodes: REASONS_BY_IDENTIFIER,
});

type Retirements = z.infer<typeof RETIREMENTS_SCHEMA>;

/** Returns one message for each way in which `current` would harm an app that has `released`. */
export function findReleaseViolations(
  released: ReleaseRecord,
  current: ReleaseRecord,
  retirements: Retirements,
): string[] {
  const violations = (['lemmaIds', 'slotCodes'] as const).flatMap((listName) => {
    const knownIdentifiers = new Set([...current[listName], ...Object.keys(retirements[listName])]);
    return released[listName]
      .filter((identifier) => !knownIdentifiers.has(identifier))
      .map(
        (identifier) =>
          `Released "${identifier}" is missing; restore it or add it to ${listName} in retirements.yaml`,
      );
  });

  const hasChanged = current.contentHash !== released.contentHash;
  const minimumVersion = released.contentVersion + (hasChanged ? 1 : 0);
  if (current.contentVersion < minimumVersion) {
    violations.push(
      `CONTENT_VERSION is ${current.contentVersion}; this content needs at least ${minimumVersion}, since version ${released.contentVersion} is released`,
    );
  }
  return violations;
}
