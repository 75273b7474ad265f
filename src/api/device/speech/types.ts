export interface Voice {
  /** A BCP 47 tag. */
  language: string;
  say(text: string): Promise<unknown>;
}

export interface Synthesizer {
  /** Only those that speak on the device, and so send no text to a server. The preferred lead. */
  localVoices(): Promise<Voice[]>;
  stop(): Promise<void>;
}
