/**
 * Gives a page voices, which come late as a browser's do, and keeps what they say in `window.said`.
 * A voice is a language, and whether it speaks on the device.
 */
export const addVoices = (page, voices) =>
  page.addInitScript(list => {
    let loaded = [];
    window.said = [];
    window.SpeechSynthesisUtterance = class {
      constructor(text) {
        this.text = text;
      }
    };
    speechSynthesis.getVoices = () => {
      if (loaded.length > 0) return loaded;
      setTimeout(() => {
        loaded = list.map(([lang, localService]) => ({ lang, localService, default: false }));
        speechSynthesis.dispatchEvent(new Event('voiceschanged'));
      });
      return [];
    };
    speechSynthesis.speak = ({ text, voice }) => window.said.push({ text, ...voice });
  }, voices);
