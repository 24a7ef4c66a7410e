import { Grade } from '@/lib/scheduling/card';
import { createTestDevice, gradeForm, NOON } from '@/test/testDevice';

import { readCard } from './cardTable';
import { saveReview, undoReview } from './reviews';
import { DEFAULT_SETTINGS } from '../settings/settings';

const FORM_ID = 'el-grafo:aor.ind.act.3.pl';
const LAST_YEAR = new Date('2026-06-01T12:00');

describe('saveReview', () => {
  it('queues the card and its log for sync', async () => {
    const device = await createTestDevice();

    await gradeForm(device, FORM_ID, Grade.Good);

    expect(
      await device.database.queryRows('SELECT record_type FROM sync_outbox ORDER BY 1'),
    ).toEqual([{ record_type: 'card' }, { record_type: 'reviewLog' }]);
  });

  it('stores typed text verbatim', async () => {
    const { database } = await createTestDevice();
    const typed = `'); DROP TABLE cards; -- "ά"`;

    await saveReview(
      database,
      { logId: 'log', formId: FORM_ID, grade: Grade.Again, typed },
      { ...DEFAULT_SETTINGS, now: NOON },
    );

    expect(await database.queryRows('SELECT mode, typed FROM review_logs')).toEqual([
      { mode: 'type', typed },
    ]);
  });

  it('advances updatedAt when the clock has moved back', async () => {
    const device = await createTestDevice();
    await gradeForm(device, FORM_ID, Grade.Good, NOON);

    await gradeForm(device, FORM_ID, Grade.Good, LAST_YEAR);

    expect((await readCard(device.database, FORM_ID)).updatedAt).toBe(NOON.getTime() + 1);
  });
});

describe('undoReview', () => {
  it('restores an overdue card with its due date', async () => {
    const device = await createTestDevice();
    await gradeForm(device, FORM_ID, Grade.Easy, LAST_YEAR);
    const expectedCard = await readCard(device.database, FORM_ID);

    await undoReview(device.database, await gradeForm(device, FORM_ID, Grade.Again), NOON);

    expect(await readCard(device.database, FORM_ID)).toEqual({
      ...expectedCard,
      updatedAt: NOON.getTime() + 1,
    });
  });

  it('replaces the log with a tombstone', async () => {
    const device = await createTestDevice();
    const review = await gradeForm(device, FORM_ID, Grade.Good);

    await undoReview(device.database, review, NOON);

    expect(await device.database.queryRows('SELECT id FROM review_logs')).toEqual([]);
    expect(await device.database.queryRows('SELECT log_id FROM review_log_tombstones')).toEqual([
      { log_id: review.logId },
    ]);
  });
});
