import { z } from 'zod';

import { COMMON_COLUMNS, readTable } from '../lexicon/readTable';
import type { EntryReference } from './types';

export interface Override {
  /** Null if the dictionary has no usable entry, so that the lemma is defined by its gloss. */
  reference: EntryReference | null;
  location: string;
}

const NO_ENTRY = 'none';

const OVERRIDE_SCHEMA = z.object({
  id: COMMON_COLUMNS.id,
  entry: z.union([z.literal(NO_ENTRY), COMMON_COLUMNS.headword]),
  homograph: z.string().regex(/^[1-9]?$/, 'expected a number from 1 to 9, or nothing'),
  sections: z.string(),
});

/** Returns the rows of `overrides.tsv` by lemma id. */
export function readOverrides(): Map<string, Override> {
  const rows = readTable('content/dictionaries/overrides.tsv', OVERRIDE_SCHEMA);
  return new Map(
    rows.map(({ id, entry, homograph, sections, location }) => {
      const reference = {
        headword: entry,
        homograph: Number(homograph || '1'),
        sectionPaths: sections.split(' ').filter(Boolean),
      };
      return [id, { reference: entry === NO_ENTRY ? null : reference, location }];
    }),
  );
}
