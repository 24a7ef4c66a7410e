import { readFileSync } from 'node:fs';

import { readCard } from '@/lib/cards/cardTable';
import { prepareContent } from '@/lib/contentInstall/prepareContent';
import { readPeriodReport, readProgressSummary } from '@/lib/statistics/progressReport';
import { createTestServices } from '@/test/createTestServices';
import { dumpTables, USER_TABLES } from '@/test/syncDevices';
import { NOON } from '@/test/testDevice';

import { Database } from '../database';
import { migrateDatabase } from '../migrateDatabase';

async function openVersion1Database() {
  const services = await createTestServices();
  await services.connection.runScript(
    readFileSync('test/fixtures/userDatabaseVersion1.sql', 'utf8'),
  );
  return { services, database: new Database(services.connection) };
}

async function upgradeVersion1Database() {
  const { database, services } = await openVersion1Database();
  await migrateDatabase(database);
  await prepareContent(database, services);
  return database;
}

describe('the upgrade of a version 1 database', () => {
  it('changes no stored row', async () => {
    const device = await openVersion1Database();
    const expectedTables = await dumpTables(device, USER_TABLES);

    await migrateDatabase(device.database);

    expect(await dumpTables(device, USER_TABLES)).toEqual(expectedTables);
  });

  it('keeps the due time of a card', async () => {
    const card = await readCard(await upgradeVersion1Database(), 'el-grafo:pres.ptcp.act');

    expect(new Date(card.due)).toEqual(new Date('2027-01-10T20:10'));
  });

  it('keeps the learned vocabulary', async () => {
    const { vocabulary } = await readProgressSummary(
      await upgradeVersion1Database(),
      'modern',
      NOON,
    );

    expect(vocabulary).toMatchObject({ learnedFormCount: 2, learnedLemmaCount: 2 });
  });

  it('keeps the review count of each day', async () => {
    const { activities } = await readPeriodReport(
      await upgradeVersion1Database(),
      'modern',
      'week',
      NOON,
    );

    expect(activities.map((activity) => activity.reviewCount)).toEqual([0, 0, 0, 0, 2, 2, 1]);
  });
});
