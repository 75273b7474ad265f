import { strings } from '../../../../shared/strings';
import { watchFile, type LoadedFile } from './loaded';
import type { FileView } from './pictureView';
import { isPlaying, isUnplayable, play, playerEvents } from './player';

/** A button that plays a sound or stops it, or says why it cannot. */
export function soundView(file: string): FileView & { stopEvent(event: Event): boolean } {
  const button = Object.assign(document.createElement('button'), { className: 'sound' });
  let loaded: LoadedFile;

  function draw(): void {
    const state = isUnplayable(file) ? 'unreadable' : loaded.state;
    const problem = strings.pictures.soundStates[state];
    button.dataset.state = isPlaying(file) ? 'playing' : state;
    button.textContent = problem;
    button.ariaDisabled = `${problem !== ''}`;
    button.ariaLabel = problem || (isPlaying(file) ? strings.pictures.stop : strings.pictures.play);
  }

  // The keyboard and the quiz's keys stay where they are.
  button.onmousedown = event => event.preventDefault();
  button.onclick = () => play(isPlaying(file) ? [] : [file]);
  playerEvents.addEventListener('change', draw);
  const stopWatching = watchFile(file, now => {
    loaded = now;
    draw();
  });

  return {
    dom: button,
    ignoreMutation: () => true,
    stopEvent: () => true,
    destroy() {
      stopWatching();
      playerEvents.removeEventListener('change', draw);
    },
  };
}
