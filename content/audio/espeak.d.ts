declare module '@echogarden/espeak-ng-emscripten' {
  interface EspeakWorker {
    get_samplerate(): number;
    set_rate(wordsPerMinute: number): void;
    set_voice(name: string): void;
    /** Calls `onSamples` synchronously with each chunk. Returning true aborts the synthesis. */
    synthesize(text: string, onSamples: (samples: Int16Array) => boolean): void;
  }

  export default function loadEspeak(): Promise<{ eSpeakNGWorker: new () => EspeakWorker }>;
}
