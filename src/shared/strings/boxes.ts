import { cardCount } from './counting';

export const boxes = {
  fullScreen: 'Picture',
  view: 'The picture. Plus and minus zoom, and the arrow keys move it',
  close: 'Close',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  uncoverAll: 'Uncover all',
  onPicture: 'Parts of the picture',
  howToDraw: 'Drag over each label',
  howToZoom: 'Two fingers zoom and move the picture. Tap a box to resize or delete it.',
  howToZoomWithMouse: 'The wheel zooms, and Shift with a drag moves the picture.',
  keys: 'Arrow keys move a box, Shift with them resizes it, and Delete removes it.',
  cards: cardCount,
  belowAnswerLine: 'No cards below the answer line',
  box: (number: number): string => `Box ${number}`,
  add: 'Add box',
  remove: 'Delete box',
  place: { left: 'From the left', top: 'From the top', width: 'Width', height: 'Height' },
} as const;
