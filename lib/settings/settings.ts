import { default_w } from 'ts-fsrs';
import { z } from 'zod';

import { LANGUAGES } from '@/lib/grammar/categories';

export const STUDY_MODES = ['flash', 'type'] as const;
export type StudyMode = (typeof STUDY_MODES)[number];

export const STRICTNESS_LEVELS = ['exact', 'ignoreAccents', 'ignoreAll'] as const;
export type Strictness = (typeof STRICTNESS_LEVELS)[number];

export const NEW_PER_DAY_RANGE = { minimum: 0, maximum: 200 };
export const RETENTION_RANGE = { minimum: 0.7, maximum: 0.97 };

/** Each property is stored and synced as its own record, under its name. */
export const settingsSchema = z.object({
  activeLang: z.enum(LANGUAGES),
  mode: z.enum(STUDY_MODES),
  keyboard: z.enum(['inApp', 'system']),
  strictness: z.enum(STRICTNESS_LEVELS),
  acceptMonotonicAncient: z.boolean(),
  newPerDay: z.int().min(NEW_PER_DAY_RANGE.minimum).max(NEW_PER_DAY_RANGE.maximum),
  retention: z.number().min(RETENTION_RANGE.minimum).max(RETENTION_RANGE.maximum),
  /** Local time as "HH:MM", or null for no reminder. */
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable(),
  /** The 21 FSRS-6 parameters. */
  weights: z.array(z.number()).length(default_w.length),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingName = keyof Settings;

export const DEFAULT_SETTINGS: Settings = {
  activeLang: 'modern',
  mode: 'flash',
  keyboard: 'inApp',
  strictness: 'exact',
  acceptMonotonicAncient: false,
  newPerDay: 20,
  retention: 0.9,
  reminderTime: null,
  weights: [...default_w],
};
