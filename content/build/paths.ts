import { join, resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(__dirname, '../..');
export const CACHE_DIRECTORY = join(REPOSITORY_ROOT, '.cache/content');

export const DATABASE_PATH = join(REPOSITORY_ROOT, 'assets/content/content.db');
export const AUDIO_PACK_PATH = join(REPOSITORY_ROOT, 'assets/content/audio.pack');
export const MANIFEST_PATH = join(REPOSITORY_ROOT, 'assets/content/manifest.json');
