import { watchFile } from './loaded';

// One sound at a time. One element plays them all, as Safari allows each element apart.

const audio = new Audio();
/** Tells of `playing` and `unplayable`, so that each button can show how its sound stands. */
export const playerEvents = new EventTarget();

let queue: string[] = [];
let stopWatching: (() => void) | undefined;
const unplayable = new Set<string>();

export const isPlaying = (file: string): boolean => queue[0] === file;
export const isUnplayable = (file: string): boolean => unplayable.has(file);

const playNext = (): void => play(queue.slice(1));

/** Plays sounds in order, in place of any others. Those that are not on this device are passed over. */
export function play(files: string[]): void {
  stopWatching?.();
  audio.pause();
  audio.removeAttribute('src');
  queue = files;
  playerEvents.dispatchEvent(new Event('change'));
  const [file] = files;
  if (!file) return;

  // Not at once, as the watcher is first called before it can be stopped.
  const ifCurrent = (step: () => void): void => queueMicrotask(() => queue === files && step());
  stopWatching = watchFile(file, ({ state, address }) => {
    if (state === 'loading') return;
    if (!address) return ifCurrent(playNext);
    audio.src = address;
    audio.play().catch(({ name }: DOMException) => {
      if (name === 'NotSupportedError') unplayable.add(file);
      ifCurrent(playNext);
    });
  });
}

audio.onended = playNext;
audio.onerror = () => {
  // One that fails at its start is told by `play`.
  if (audio.readyState > HTMLMediaElement.HAVE_NOTHING) playNext();
};
