import { readCard } from '@/lib/cards/cardTable';
import { Grade } from '@/lib/scheduling/card';
import { loadSampleContent, REMOVED_FORM_ID } from '@/test/sampleContent';
import { createTestDevice, gradeForms } from '@/test/testDevice';

import { prepareContent, restorePreviousContent } from './prepareContent';

const RETAINED_FORM_ID = 'el-grafo:aor.ind.act.3.pl';

/** Returns a device that has progress on content version 1 and bundles version 2. */
async function createUpdatedDevice() {
  const device = await createTestDevice();
  await gradeForms(device, [RETAINED_FORM_ID, REMOVED_FORM_ID], Grade.Easy);
  device.services.bundledContent = loadSampleContent(2);
  return device;
}

async function readLinkedTexts(database) {
  const rows = await database.queryRows(
    'SELECT text FROM cards JOIN forms USING (lemma_key, slot_key) ORDER BY form_id',
  );
  return rows.map((row) => row.text);
}

function throwFailure() {
  throw new Error('injected failure');
}

function failStatement(connection, methodName, pattern) {
  const runSql = connection[methodName];
  jest
    .spyOn(connection, methodName)
    .mockImplementation((sql, parameters) =>
      pattern.test(sql) ? throwFailure() : runSql(sql, parameters),
    );
}

const FAILURES_BEFORE_COMMIT = [
  [
    'opening the bundle',
    ({ bundledContent }) =>
      jest.spyOn(bundledContent, 'openDatabaseFile').mockImplementation(throwFailure),
  ],
  [
    'copying',
    ({ bundledContent }) =>
      jest
        .spyOn(bundledContent, 'openDatabaseFile')
        .mockResolvedValue({ readBytes: throwFailure, close: jest.fn() }),
  ],
  [
    'verifying',
    ({ contentFiles }) => jest.spyOn(contentFiles, 'computeMd5').mockResolvedValue('0'),
  ],
  [
    'renaming',
    ({ contentFiles }) => jest.spyOn(contentFiles, 'renameFile').mockImplementation(throwFailure),
  ],
  ['attaching', ({ connection }) => failStatement(connection, 'runStatement', /ATTACH/)],
  ['linking cards', ({ connection }) => failStatement(connection, 'runStatement', /UPDATE cards/)],
  [
    'recording the version',
    ({ connection }) => failStatement(connection, 'runStatement', /device_state/),
  ],
  ['committing', ({ connection }) => failStatement(connection, 'runScript', /COMMIT/)],
];
const FAILURE_AFTER_COMMIT = [
  'deleting the previous file',
  ({ contentFiles }) => jest.spyOn(contentFiles, 'deleteFile').mockImplementation(throwFailure),
];

async function interruptUpdate(injectFailure) {
  const device = await createUpdatedDevice();
  injectFailure(device.services);
  await expect(prepareContent(device.database, device.services)).rejects.toThrow();
  jest.restoreAllMocks();
  return device;
}

describe('an ordinary launch', () => {
  it('copies nothing', async () => {
    const { database, services } = await createTestDevice();
    const onProgress = jest.fn();

    await prepareContent(database, services, onProgress);

    expect(onProgress).not.toHaveBeenCalled();
  });

  it.each([
    ['missing', (files, fileName) => files.deleteFile(fileName)],
    ['truncated', (files, fileName) => files.createFile(fileName).appendBytes(new Uint8Array(10))],
    [
      'zero-filled',
      (files, fileName, byteCount) =>
        files.createFile(fileName).appendBytes(new Uint8Array(byteCount)),
    ],
  ])('reinstalls a %s content file', async (_, damageFile) => {
    const { database, services } = await createTestDevice();
    const { contentFiles, bundledContent } = services;
    const [fileName] = contentFiles.listFileNames();
    damageFile(contentFiles, fileName, bundledContent.manifest.byteCount);

    await prepareContent(database, services);

    expect(await contentFiles.computeMd5(fileName)).toBe(bundledContent.manifest.md5);
  });
});

describe('a content update', () => {
  it('reports progress from 0 to 1', async () => {
    const { database, services } = await createUpdatedDevice();
    const fractions = [];

    await prepareContent(database, services, (fraction) => fractions.push(fraction));

    expect([fractions.at(0), fractions.at(-1)]).toEqual([0, 1]);
  });

  it('archives a card whose form is gone', async () => {
    const { database, services } = await createUpdatedDevice();

    await prepareContent(database, services);

    expect(await database.queryRows('SELECT form_id FROM cards WHERE is_archived')).toEqual([
      { form_id: REMOVED_FORM_ID },
    ]);
  });

  it('keeps the scheduling state of an archived card', async () => {
    const { database, services } = await createUpdatedDevice();
    const expectedCard = await readCard(database, REMOVED_FORM_ID);

    await prepareContent(database, services);

    expect(await readCard(database, REMOVED_FORM_ID)).toEqual(expectedCard);
  });

  it('restores an archived card when its form returns', async () => {
    const { database, services } = await createUpdatedDevice();
    await prepareContent(database, services);

    await prepareContent(database, { ...services, bundledContent: loadSampleContent(1) });

    expect(await readLinkedTexts(database)).toEqual(['έγραψαν', 'και']);
  });

  it('deletes the previous file', async () => {
    const { database, services } = await createUpdatedDevice();

    await prepareContent(database, services);

    expect(services.contentFiles.listFileNames()).toEqual([expect.stringMatching(/^content-2-/)]);
  });

  it.each([...FAILURES_BEFORE_COMMIT, FAILURE_AFTER_COMMIT])(
    'completes on the next launch after a failure in %s',
    async (_, injectFailure) => {
      const { database, services } = await interruptUpdate(injectFailure);

      await prepareContent(database, services);

      expect(await readLinkedTexts(database)).toEqual(['έγραψαν']);
      expect(services.contentFiles.listFileNames()).toHaveLength(1);
    },
  );

  it.each(FAILURES_BEFORE_COMMIT)(
    'leaves the previous content usable after a failure in %s',
    async (_, injectFailure) => {
      const { database, services } = await interruptUpdate(injectFailure);

      await restorePreviousContent(database, services.contentFiles);

      expect(await readLinkedTexts(database)).toEqual(['έγραψαν', 'και']);
    },
  );
});
