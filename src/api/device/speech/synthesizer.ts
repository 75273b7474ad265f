import Speech, { type VoiceOptions, type VoiceProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { Synthesizer } from './types';

/**
 * The library does not pass on whether an Android voice needs a network, so only those are used
 * whose names say that they are on the device: Google's `…-local`, and Samsung's `…-SMT…`.
 */
const isLocal = ({ identifier }: VoiceProps): boolean =>
  Platform.OS === 'ios' || /-local$|-SMT/.test(identifier);

/**
 * iOS lists joke voices too, and picks the learner's own for a language. Left alone, it would end
 * another app's music, and its silent switch would make Listen do nothing. On Android the library's
 * default rate is half the system's.
 */
const optionsFor = ({ identifier, language }: VoiceProps): VoiceOptions =>
  Platform.OS === 'ios'
    ? { language, silentMode: 'ignore' }
    : { language, voice: identifier, rate: 1 };

const BUSY_PAUSE_MS = 50;

/**
 * Android's engine is busy for a moment after a stop, and while TalkBack speaks. A text that the
 * library gets then is shelved, and said after the next one.
 */
const isBusy = async (): Promise<boolean> => Platform.OS === 'android' && Speech.isSpeaking();

export const synthesizer: Synthesizer = {
  localVoices: async () =>
    (await Speech.getAvailableVoices()).filter(isLocal).map(voice => ({
      language: voice.language,
      async say(text, isWanted) {
        while (isWanted() && (await isBusy())) {
          await new Promise(resolve => setTimeout(resolve, BUSY_PAUSE_MS));
        }
        if (isWanted()) await Speech.speak(text, optionsFor(voice));
      },
    })),
  stop: () => Speech.stop(),
};
