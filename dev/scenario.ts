import { z } from 'zod';

import { LANGUAGES } from '@/lib/grammar/categories';
import { STRICTNESS_LEVELS, STUDY_MODES } from '@/lib/settings/settings';

import { FAKE_SYNC_MODES } from './fakes/fakeICloudClient';

/** The URL parameters of the preview. docs/development.md describes each. */
const scenarioSchema = z
  .object({
    history: z.enum(['day', 'month', 'years', 'benchmark']),
    activeLang: z.enum(LANGUAGES),
    mode: z.enum(STUDY_MODES),
    strictness: z.enum(STRICTNESS_LEVELS),
    newPerDay: z.coerce.number().int(),
    due: z.string().transform((formIds) => formIds.split(',')),
    decks: z.enum(['off']),
    install: z.enum(['stalled', 'failed', 'rebuildFailed']),
    storage: z.enum(['full', 'unreadable', 'stalled', 'corrupt']),
    timePicker: z.enum(['broken']),
    notifications: z.enum(['denied']),
    sync: z.enum(FAKE_SYNC_MODES),
    iCloudData: z.enum(['deleted']),
    clockOffsetHours: z.coerce.number(),
    frame: z.enum(['none']),
  })
  .partial();

export type Scenario = z.infer<typeof scenarioSchema>;

export function parseScenario(queryString: string): Scenario {
  const result = scenarioSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) throw new Error(`Invalid URL parameter:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** A scenario that prepares its own data runs on a temporary database, and leaves the stored one alone. */
export function usesStoredDatabase(scenario: Scenario): boolean {
  return Object.keys(scenario).every((name) =>
    ['frame', 'clockOffsetHours', 'notifications'].includes(name),
  );
}
