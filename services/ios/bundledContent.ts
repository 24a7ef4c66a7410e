import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import { AUDIO_PACK_ASSET, CONTENT_DATABASE_ASSET, CONTENT_MANIFEST } from '../contentAssets';
import type { BundledContent, FileReader } from '../files';

export const bundledContent: BundledContent = {
  manifest: CONTENT_MANIFEST,
  openDatabaseFile: () => openAsset(CONTENT_DATABASE_ASSET),
  openAudioPack: () => openAsset(AUDIO_PACK_ASSET),
};

async function openAsset(moduleId: number): Promise<FileReader> {
  // In a release build this resolves to the file in the app bundle, with no copy and no network.
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  if (asset.localUri === null) throw new Error(`Asset "${asset.name}" has no localUri`);

  const handle = new File(asset.localUri).open(FileMode.ReadOnly);
  return {
    readBytes(byteOffset, byteCount) {
      handle.offset = byteOffset;
      return handle.readBytes(byteCount);
    },
    close: () => handle.close(),
  };
}
