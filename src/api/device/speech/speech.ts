import { voiceFor } from '../../../models/language';
import { synthesizer } from './synthesizer';

/** Counts requests, so that one which is overtaken while it waits for the voices says nothing. */
let latest = 0;

/** Ends what is being said. A system that cannot speak has nothing to end. */
export function stopSpeaking(): Promise<void> {
  latest++;
  return synthesizer.stop().catch(() => undefined);
}

/** Says a text in place of any other. Gives false if this device has no voice for its language. */
export async function speak(text: string, language: string): Promise<boolean> {
  const stopping = stopSpeaking();
  const request = latest;
  const isWanted = (): boolean => request === latest;
  try {
    // Asked for a language that they lack, systems use another voice, or fail without a word.
    const [voices] = await Promise.all([synthesizer.localVoices(), stopping]);
    const voice = voiceFor(language, voices);
    if (isWanted()) await voice?.say(text, isWanted);
    return voice !== undefined;
  } catch {
    // Android refuses every call if no speech engine is installed.
    return false;
  }
}
