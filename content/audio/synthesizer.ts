import { createMp3Encoder } from 'wasm-media-encoders';

import type { Language } from '@/lib/grammar/categories';

import { convertToEspeakPhonemes } from './espeakPhonemes';

const VOICES: Record<Language, string> = { modern: 'el', ancient: 'grc' };
const WORDS_PER_MINUTE = 140;
const BITRATE_KBPS = 24;
/** eSpeak's own rate, so that the encoder does not resample. */
const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_AMPLITUDE = 32_768;

/** Concatenates `chunks`, and scales their samples to the range from -1 to 1. */
function convertToFloatSamples(chunks: Int16Array[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let index = 0;
  for (const chunk of chunks) {
    for (const sample of chunk) samples[index++] = sample / MAX_SAMPLE_AMPLITUDE;
  }
  return samples;
}

/** Returns a function that speaks an IPA transcription as a complete MP3 file. */
export async function createSynthesizer(language: Language): Promise<(ipa: string) => Buffer> {
  // The package is an ES module.
  const { default: loadEspeak } = await import('@echogarden/espeak-ng-emscripten');
  const espeak = new (await loadEspeak()).eSpeakNGWorker();
  espeak.set_voice(VOICES[language]);
  espeak.set_rate(WORDS_PER_MINUTE);
  const encoder = await createMp3Encoder();

  return (ipa) => {
    const chunks: Int16Array[] = [];
    espeak.synthesize(convertToEspeakPhonemes(ipa, language), (chunk) => {
      chunks.push(chunk);
      return false;
    });
    const samples = convertToFloatSamples(chunks);
    const audibleLength = samples.findLastIndex((sample) => sample !== 0) + 1;
    if (audibleLength === 0) throw new Error(`eSpeak produced no sound for IPA "${ipa}"`);

    encoder.configure({
      sampleRate: espeak.get_samplerate(),
      channels: 1,
      bitrate: BITRATE_KBPS,
      outputSampleRate: SAMPLE_RATE_HZ,
    });
    // The encoder reuses its output buffer, so the frames are copied before it is finalized.
    const frames = Buffer.from(encoder.encode([samples.subarray(0, audibleLength)]));
    return Buffer.concat([frames, encoder.finalize()]);
  };
}
