export interface AudioPlayer {
  /** Plays a file of `Services.audioFiles`, also with the silent switch on. Stops the previous one. */
  playFile(fileName: string): Promise<void>;
}

/** The system's text-to-speech, which has a voice for Modern Greek only. */
export interface SpeechSynthesizer {
  hasGreekVoice(): Promise<boolean>;
  speakGreek(text: string): Promise<void>;
}
