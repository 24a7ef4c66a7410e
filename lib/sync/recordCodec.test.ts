import { saveSuspension } from '@/lib/cards/suspensions';
import { createTestDevice } from '@/test/testDevice';

import { decodeRecord, readLocalRecords } from './recordCodec';

const CARD = {
  formId: 'el-kai:base',
  state: 'review',
  due: 9,
  stability: 2.5,
  difficulty: 5,
  reps: 1,
  lapses: 0,
  learningSteps: 0,
  lastReview: 1,
  updatedAt: 1,
  logChecksum: 7,
};

function createRecord(name, data, version = 1) {
  return { name, updatedAt: 1, payload: JSON.stringify({ version, data }) };
}

function createCardRecord(changes) {
  return createRecord('card.el-kai:base', { ...CARD, ...changes });
}

it('encodes a record with its version and sorted properties', async () => {
  const { database } = await createTestDevice();
  await saveSuspension(database, { lemmaId: 'el-kai', isSuspended: true }, new Date(5));

  expect(await readLocalRecords(database, 'suspension', ['el-kai'])).toEqual([
    {
      name: 'suspension.el-kai',
      updatedAt: 5,
      payload: '{"version":1,"data":{"isSuspended":true,"lemmaId":"el-kai","updatedAt":5}}',
    },
  ]);
});

it('decodes a valid card', () => {
  expect(decodeRecord(createCardRecord({}))).toMatchObject({
    recordType: 'card',
    recordKey: 'el-kai:base',
    row: CARD,
  });
});

it.each([
  ['a payload that is not JSON', { ...createCardRecord({}), payload: '{' }],
  ['a newer payload version', createRecord('card.el-kai:base', CARD, 2)],
  ['an unknown type', createRecord('note.el-kai:base', CARD)],
  ['a name that differs from its key', createRecord('card.el-na:base', CARD)],
  ['two different values of updatedAt', createCardRecord({ updatedAt: 2 })],
  ['an unknown card state', createCardRecord({ state: 'buried' })],
  ['a missing property', createCardRecord({ due: undefined })],
  ['a memory state that FSRS rejects', createCardRecord({ stability: 0 })],
  ['an unknown setting', createRecord('setting.theme', { name: 'theme', value: 1, updatedAt: 1 })],
  [
    'a setting out of range',
    createRecord('setting.retention', { name: 'retention', value: 2, updatedAt: 1 }),
  ],
])('rejects a record with %s', (_, record) => {
  expect(decodeRecord(record)).toBeNull();
});
