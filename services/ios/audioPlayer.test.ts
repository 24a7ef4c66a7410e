import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createCacheAudioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/') })),
}));

/** Installs a native player that reports `status` to each new listener. */
function mockNativePlayer(status) {
  const nativePlayer = {
    replace: jest.fn(),
    play: jest.fn(),
    addListener(_, listener) {
      queueMicrotask(() => listener(status));
      return { remove: jest.fn() };
    },
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  return nativePlayer;
}

describe('createCacheAudioPlayer', () => {
  it('plays the cached file, also with the silent switch on', async () => {
    const nativePlayer = mockNativePlayer({ isLoaded: true, error: null });

    await createCacheAudioPlayer('audio').playFile('clip.mp3');

    expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
    expect(nativePlayer.replace).toHaveBeenCalledWith({ uri: 'file:///cache/audio/clip.mp3' });
    expect(nativePlayer.play).toHaveBeenCalled();
  });

  it('rejects when the native player reports an error', async () => {
    mockNativePlayer({ isLoaded: false, error: 'Cannot Open' });

    await expect(createCacheAudioPlayer('audio').playFile('clip.mp3')).rejects.toThrow(
      'Cannot Open',
    );
  });
});
