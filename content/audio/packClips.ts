export interface AudioClip {
  lemmaId: string;
  mp3: Uint8Array;
}

interface AudioPack {
  bytes: Buffer;
  /** `<byteOffset>-<byteCount>` of each lemma's clip in `bytes`. */
  audioKeysByLemmaId: Map<string, string>;
}

/** Concatenates the clips into the one audio asset of the app. */
export function packClips(clips: AudioClip[]): AudioPack {
  const audioKeysByLemmaId = new Map<string, string>();
  let byteOffset = 0;
  for (const { lemmaId, mp3 } of clips) {
    audioKeysByLemmaId.set(lemmaId, `${byteOffset}-${mp3.length}`);
    byteOffset += mp3.length;
  }
  return { bytes: Buffer.concat(clips.map(({ mp3 }) => mp3)), audioKeysByLemmaId };
}
