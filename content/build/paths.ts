// All paths of the content code are relative to the repository root, where npm runs each script.
export const CACHE_DIRECTORY = '.cache/content';

export const DATABASE_PATH = 'assets/content/content.db';
export const AUDIO_PACK_PATH = 'assets/content/audio.pack';
export const MANIFEST_PATH = 'assets/content/manifest.json';
