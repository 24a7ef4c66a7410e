import { FakeICloudClient } from '@/dev/fakes/fakeICloudClient';

import { createICloudSyncStore } from './iCloudSyncStore';

function createStore() {
  const client = new FakeICloudClient('on');
  client.account.createZone();
  return { client, account: client.account, store: createICloudSyncStore(client) };
}

function createRecord(name, updatedAt = 1) {
  return { name, updatedAt, payload: `version at ${updatedAt}` };
}

it('keeps only settings and deck filters in the key-value store', async () => {
  const { account, store } = createStore();

  await store.pushRecords(
    ['card.a', 'setting.mode', 'deckFilter.modern.verb'].map((name) => createRecord(name)),
  );

  expect([...account.keyValueRecords.keys()]).toEqual(['setting.mode', 'deckFilter.modern.verb']);
  expect(account.listZoneRecords()).toEqual([createRecord('card.a')]);
});

it.each([
  ['card.a', 1, 2],
  ['card.a', 2, 1],
  ['setting.mode', 1, 2],
  ['setting.mode', 2, 1],
])(
  'keeps the later version of %s when pushed at %i and then at %i',
  async (name, firstTime, secondTime) => {
    const { store } = createStore();
    await store.pushRecords([createRecord(name, firstTime)]);

    const failures = await store.pushRecords([createRecord(name, secondTime)]);

    expect(failures).toEqual([]);
    expect((await store.pullRecords(null)).records).toEqual([createRecord(name, 2)]);
  },
);

it('does not replace a later version that is saved between two attempts', async () => {
  const { client, account, store } = createStore();
  await store.pushRecords([createRecord('card.a', 1)]);
  jest.spyOn(client, 'saveRecords').mockImplementationOnce(async (records) => {
    const conflict = account.saveRecords(records);
    await store.pushRecords([createRecord('card.a', 3)]);
    return conflict;
  });

  await store.pushRecords([createRecord('card.a', 2)]);

  expect(account.listZoneRecords()).toEqual([createRecord('card.a', 3)]);
});

it('reports a record that conflicts on every attempt', async () => {
  const { account, store } = createStore();
  account.getSaveError = () => ({
    code: 'serverRecordChanged',
    message: '',
    serverRecord: createRecord('card.a', 1),
  });

  const failures = await store.pushRecords([createRecord('card.a', 2)]);

  expect(failures).toMatchObject([{ name: 'card.a', error: { kind: 'transient' } }]);
});

it('halves a batch that exceeds the request limit', async () => {
  const { account, store } = createStore();
  account.maxBatchSize = 2;

  await store.pushRecords([...'abcde'].map((key) => createRecord(`card.${key}`)));

  expect(account.listZoneRecords()).toHaveLength(5);
});

it('rejects when a single record exceeds the request limit', async () => {
  const { account, store } = createStore();
  account.maxBatchSize = 0;

  await expect(store.pushRecords([createRecord('card.a')])).rejects.toThrow('limitExceeded');
});

it('reports more changes after an empty page', async () => {
  const { account, store } = createStore();
  account.maxPageSize = 1;
  await store.pushRecords([createRecord('card.a', 1)]);
  await store.pushRecords([createRecord('card.a', 2)]);

  expect(await store.pullRecords(null)).toMatchObject({ records: [], hasMore: true });
});
