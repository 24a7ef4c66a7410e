import type { SqlReader } from '@/services/database';

import { readResetScope, type ResetScope } from './reset';

/** What a reset would delete from this device, and where else it would apply. */
export interface ResetPreview {
  scope: ResetScope;
  cardCount: number;
  reviewCount: number;
}

export async function readResetPreview(reader: SqlReader): Promise<ResetPreview> {
  const [counts] = await reader.queryRows<Omit<ResetPreview, 'scope'>>(
    `SELECT (SELECT COUNT(*) FROM cards WHERE state != 'new') AS cardCount,
            (SELECT COUNT(*) FROM review_logs) AS reviewCount`,
  );
  return { scope: await readResetScope(reader), cardCount: 0, reviewCount: 0, ...counts };
}
