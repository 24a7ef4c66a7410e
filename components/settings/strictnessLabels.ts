import type { Strictness } from '@/lib/settings/settings';

export const STRICTNESS_LABELS: Record<Strictness, string> = {
  exact: 'Exact',
  ignoreAccents: 'Ignore accents',
  ignoreAll: 'Ignore all diacritics',
};
