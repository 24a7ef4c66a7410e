import { createMemoryFileReader } from '@/dev/fakes/memoryFileStorage';
import { prepareContent } from '@/lib/contentInstall/prepareContent';
import { loadSampleContent } from '@/test/sampleContent';
import { createTestDevice } from '@/test/testDevice';

import { playAudioClip } from './audioClips';

let database;
let services;

function bundleAudioPack(contentVersion, bytes) {
  services.bundledContent = {
    ...loadSampleContent(contentVersion),
    openAudioPack: jest.fn(async () => createMemoryFileReader(Uint8Array.from(bytes))),
  };
}

function readLastPlayedBytes() {
  return [...services.audioFiles.readFile(services.audioPlayer.playFile.mock.lastCall[0])];
}

beforeEach(async () => {
  ({ database, services } = await createTestDevice());
  bundleAudioPack(1, [10, 11, 12, 13, 14]);
});

describe('playAudioClip', () => {
  it('plays the bytes that the key addresses', async () => {
    await playAudioClip(database, services, '1-3');

    expect(readLastPlayedBytes()).toEqual([11, 12, 13]);
  });

  it('reads the pack only for the first play', async () => {
    await playAudioClip(database, services, '1-3');
    await playAudioClip(database, services, '1-3');

    expect(services.bundledContent.openAudioPack).toHaveBeenCalledTimes(1);
  });

  it('replaces the cached clips after a content update', async () => {
    await playAudioClip(database, services, '1-3');
    bundleAudioPack(2, [20, 21, 22, 23, 24]);
    await prepareContent(database, services);

    await playAudioClip(database, services, '1-3');

    expect(readLastPlayedBytes()).toEqual([21, 22, 23]);
    expect(services.audioFiles.listFileNames()).toHaveLength(1);
  });

  it('rejects while the attached content is older than the pack', async () => {
    bundleAudioPack(2, [20, 21, 22, 23, 24]);

    await expect(playAudioClip(database, services, '1-3')).rejects.toThrow(
      'is not the bundled content',
    );
  });

  it('plays the whole clip after an interrupted write', async () => {
    const { createFile } = services.audioFiles;
    jest.spyOn(services.audioFiles, 'createFile').mockImplementationOnce((fileName) => {
      createFile(fileName).appendBytes(Uint8Array.of(11));
      throw new Error('ENOSPC');
    });
    await expect(playAudioClip(database, services, '1-3')).rejects.toThrow('ENOSPC');

    await playAudioClip(database, services, '1-3');

    expect(readLastPlayedBytes()).toEqual([11, 12, 13]);
  });

  it.each([
    ['3-9', 'read 2 bytes, expected 9'],
    ['logos', 'is not "<byteOffset>-<byteCount>"'],
  ])('rejects the key %s without caching a file', async (audioKey, expectedMessage) => {
    await expect(playAudioClip(database, services, audioKey)).rejects.toThrow(expectedMessage);

    expect(services.audioFiles.listFileNames()).toEqual([]);
  });
});
