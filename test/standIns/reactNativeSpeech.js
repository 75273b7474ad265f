// @mhpdev/react-native-speech, as its two native modules behave.
import { Platform } from 'react-native';
import { disk } from './opSqlite';

const onIos = () => Platform.OS === 'ios';
let state;

/**
 * Each test starts with no voices. `said` has every utterance, and `queue` those not yet stopped.
 * With `hasEngine` off, every call fails, as on an Android without one. `isBusy` is Android's engine
 * just after a stop or with TalkBack, and `isSilenced` an iPhone's switch.
 */
export function speech() {
  if (state?.wipes !== disk.wipes) {
    state = { wipes: disk.wipes, hasEngine: true, voices: [], said: [], queue: [], shelved: [] };
  }
  return state;
}

function engine() {
  if (!speech().hasEngine) throw new Error('Failed to initialize TTS engine');
  return speech();
}

export default {
  async getAvailableVoices(prefix = '') {
    return engine()
      .voices.filter(({ language }) => language.toLowerCase().startsWith(prefix.toLowerCase()))
      .map(voice => ({ name: voice.identifier, quality: 'Default', ...voice }));
  },

  /** It queues, and a language or a voice that is missing is no error: another voice speaks. */
  async speak(text, { language, voice, rate = 0.5, silentMode } = {}) {
    const { voices, said, queue, shelved, isBusy, isSilenced } = engine();
    const speaker =
      voices.find(({ identifier }) => identifier === voice) ??
      voices.find(each => each.language === language);
    // An ordinary pace is 0.5 on iOS, and 1 on Android.
    const pace = onIos() ? 2 * rate : rate;
    const utterance = { text, voice: speaker?.identifier ?? 'system', pace };
    if (!onIos() && isBusy) shelved.push(utterance);
    else if (!(onIos() && isSilenced && silentMode !== 'ignore')) {
      said.push(utterance, ...shelved.splice(0));
      queue.push(text);
    }
    return `${said.length}`;
  },

  isSpeaking: async () => engine().queue.length > 0 || (!onIos() && speech().isBusy === true),

  async stop() {
    engine().queue.length = 0;
  },
};
