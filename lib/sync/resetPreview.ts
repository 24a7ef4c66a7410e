import { queryAggregate } from '@/lib/database/queryAggregate';
import type { SqlReader } from '@/services/database';

import { readResetScope, type ResetScope } from './reset';

/** What a reset would delete from this device, and where else it would apply. */
export interface ResetPreview {
  scope: ResetScope;
  cardCount: number;
  reviewCount: number;
}

export async function readResetPreview(reader: SqlReader): Promise<ResetPreview> {
  const counts = await queryAggregate<Omit<ResetPreview, 'scope'>>(
    reader,
    `SELECT (SELECT COUNT(*) FROM cards WHERE state != 'new') AS cardCount,
            (SELECT COUNT(*) FROM review_logs) AS reviewCount`,
  );
  return { scope: await readResetScope(reader), ...counts };
}
