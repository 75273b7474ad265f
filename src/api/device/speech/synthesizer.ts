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
 * iOS lists joke voices too, and picks the learner's own for a language. On Android the library's
 * default rate is half the system's.
 */
const optionsFor = ({ identifier, language }: VoiceProps): VoiceOptions =>
  Platform.OS === 'ios' ? { language } : { language, voice: identifier, rate: 1 };

export const synthesizer: Synthesizer = {
  localVoices: async () =>
    (await Speech.getAvailableVoices()).filter(isLocal).map(voice => ({
      language: voice.language,
      say: text => Speech.speak(text, optionsFor(voice)),
    })),
  stop: () => Speech.stop(),
};
