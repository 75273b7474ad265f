export interface Voice {
  /** A BCP 47 tag. */
  language: string;
  /** It may have to wait its turn, and says nothing if the text is no longer wanted by then. */
  say(text: string, isWanted: () => boolean): Promise<unknown>;
}

export interface Synthesizer {
  /** Only those that speak on the device, and so send no text to a server. The preferred lead. */
  localVoices(): Promise<Voice[]>;
  stop(): Promise<void>;
}
