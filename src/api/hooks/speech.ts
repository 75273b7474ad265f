import { useEffect, useEffectEvent } from 'react';
import { speak, stopSpeaking } from '../device/speech/speech';
import { deviceValue } from '../journal/device';
import { journalApi, reading, writing } from './store';

const isMuted = deviceValue<boolean>('isMuted');

export const { useMutedQuery, useMuteMutation } = journalApi.injectEndpoints({
  endpoints: build => ({
    muted: build.query<boolean | null, void>({
      queryFn: reading(isMuted.get),
      providesTags: ['device'],
    }),
    mute: build.mutation<void, boolean>({ queryFn: writing(isMuted.set) }),
  }),
});

/** The languages that have been reported as having no voice, since the app started. */
const reported = new Set<string>();

interface Speaking {
  /** Without a text or a language, nothing is said. */
  text: string | undefined;
  language: string | null | undefined;
  /** Whenever this or the text changes, the text is said unasked. */
  occasion?: string;
  /** Unasked, it is called once for a language. */
  onNoVoice(language: string): void;
}

/** Gives the function that says a text aloud. Speech ends when the text goes. */
export function useSpeech({ text, language, occasion, onNoVoice }: Speaking): () => void {
  async function say(isAsked: boolean): Promise<void> {
    if (!text || !language || (await speak(text, language))) return;
    if (isAsked || !reported.has(language)) onNoVoice(language);
    reported.add(language);
  }

  const sayUnasked = useEffectEvent(() => say(false));
  useEffect(() => {
    if (!text || !language) return;
    if (occasion) sayUnasked();
    return () => void stopSpeaking();
  }, [text, language, occasion]);

  return () => void say(true);
}
