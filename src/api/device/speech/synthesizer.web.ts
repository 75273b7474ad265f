import type * as Twin from './synthesizer';

/** A system with no voices never reports any. */
const VOICES_WAIT_MS = 2000;

/** A browser loads its voices when it is first asked, and has none until then. */
let loading: Promise<unknown> | undefined;

const loaded = (): Promise<unknown> =>
  (loading ??= new Promise(resolve => {
    speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
    setTimeout(resolve, VOICES_WAIT_MS);
  }));

export const synthesizer: typeof Twin.synthesizer = {
  async localVoices() {
    if (speechSynthesis.getVoices().length === 0) await loaded();
    return speechSynthesis
      .getVoices()
      .filter(({ localService }) => localService)
      .sort((a, b) => Number(b.default) - Number(a.default))
      .map(voice => ({
        language: voice.lang,
        say: async text =>
          speechSynthesis.speak(
            Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: voice.lang }),
          ),
      }));
  },
  stop: async () => speechSynthesis.cancel(),
};
