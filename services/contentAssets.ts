import type { ContentManifest } from './files';

// `npm run content:build` writes these files. They are loaded with `require`, so that the source
// type-checks before they exist.
export const CONTENT_MANIFEST: ContentManifest = require('../assets/content/manifest.json');
export const CONTENT_DATABASE_ASSET: number = require('../assets/content/content.db');
export const AUDIO_PACK_ASSET: number = require('../assets/content/audio.pack');
