import { Asset } from 'expo-asset';

import {
  AUDIO_PACK_ASSET,
  CONTENT_DATABASE_ASSET,
  CONTENT_MANIFEST,
} from '@/services/contentAssets';
import type { BundledContent, FileReader } from '@/services/files';

import { createMemoryFileReader } from '../fakes/memoryFileStorage';

export const browserBundledContent: BundledContent = {
  manifest: CONTENT_MANIFEST,
  openDatabaseFile: () => fetchAsset(CONTENT_DATABASE_ASSET),
  openAudioPack: () => fetchAsset(AUDIO_PACK_ASSET),
};

async function fetchAsset(moduleId: number): Promise<FileReader> {
  const response = await fetch(Asset.fromModule(moduleId).uri, { cache: 'no-store' });
  return createMemoryFileReader(new Uint8Array(await response.arrayBuffer()));
}
