import type { Picture } from '../../../../models/body/files';
import { strings } from '../../../../shared/strings';
import { boxLayer } from '../boxes/boxLayer';
import { watchFile, type LoadedFile } from './loaded';

export interface FileView {
  dom: HTMLElement;
  /** The page keeps the file for as long as this is not called. */
  destroy(): void;
  ignoreMutation(): boolean;
}

/** A `span.picture` that is exactly the picture's rectangle, whether or not its file is here. */
export function pictureView({ file, width, height, description, boxes }: Picture): FileView {
  const dom = Object.assign(document.createElement('span'), { className: 'picture' });
  dom.style.setProperty('--width', `${width}`);
  dom.style.setProperty('--height', `${height}`);
  const image = Object.assign(new Image(), {
    alt: description || strings.pictures.picture,
    decoding: 'sync',
    draggable: false,
  });
  const note = Object.assign(document.createElement('span'), { className: 'note' });
  dom.append(image, note, boxLayer(boxes));

  function draw({ state, address }: LoadedFile): void {
    dom.dataset.state = state;
    note.textContent = strings.pictures.pictureStates[state];
    if (address) image.src = address;
  }

  image.onerror = () => draw({ state: 'unreadable' });
  return { dom, destroy: watchFile(file, draw), ignoreMutation: () => true };
}
