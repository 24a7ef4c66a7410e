import { z } from 'zod';

import { deckFilterSchema } from '@/lib/decks/deckFilter';
import { CARD_STATES, Grade } from '@/lib/scheduling/card';
import { settingsSchema, STUDY_MODES } from '@/lib/settings/settings';
import type { SettingRecord } from '@/lib/settings/settingsTable';

const MAX_TIMESTAMP = Date.UTC(9999, 0);
/** ts-fsrs throws when it grades a started card whose memory state is below these values. */
const MIN_STABILITY = 0.001;
const MIN_DIFFICULTY = 1;

const timestamp = z.int().min(0).max(MAX_TIMESTAMP);
const count = z.int().min(0);
const identifier = z.string().min(1);
const formId = z.string().regex(/^[^:]+:[^:]+$/);

export const cardSchema = z
  .object({
    formId,
    state: z.enum(CARD_STATES),
    due: timestamp,
    stability: z.number(),
    difficulty: z.number(),
    reps: count,
    lapses: count,
    learningSteps: count,
    lastReview: timestamp.nullable(),
    updatedAt: timestamp,
    logChecksum: z.uint32(),
  })
  .refine(({ state, stability, difficulty }) =>
    state === 'new'
      ? stability === 0 && difficulty === 0
      : stability >= MIN_STABILITY && difficulty >= MIN_DIFFICULTY,
  );

export const reviewLogSchema = z.object({
  id: identifier,
  formId,
  grade: z.enum(Grade),
  mode: z.enum(STUDY_MODES),
  typed: z.string().nullable(),
  reviewedAt: timestamp,
  elapsedDays: z.number(),
  scheduledDays: z.number(),
  previousState: z.enum(CARD_STATES),
  updatedAt: timestamp,
});

export const tombstoneSchema = z.object({ logId: identifier, formId, updatedAt: timestamp });

export const suspensionSchema = z.object({
  lemmaId: identifier,
  isSuspended: z.boolean(),
  updatedAt: timestamp,
});

export const settingRecordSchema = z
  .object({ name: settingsSchema.keyof(), value: z.unknown(), updatedAt: timestamp })
  .refine(({ name, value }) => settingsSchema.shape[name].safeParse(value).success)
  .transform((setting) => setting as SettingRecord);

export const deckFilterRecordSchema = z.object({ filter: deckFilterSchema, updatedAt: timestamp });

export const resetSchema = z.object({ accountId: identifier, updatedAt: timestamp });
