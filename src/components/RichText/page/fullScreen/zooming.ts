import { pointer, select } from 'd3-selection';
import { zoom, zoomTransform, type D3ZoomEvent } from 'd3-zoom';
import type { Picture } from '../../../../models/body/files';
import { keyName } from '../../../../shared/keyName';
import { strings } from '../../../../shared/strings';
import { ARROWS, element, enable, iconButton } from './controls';

/** Around the whole picture, so that a handle at its edge can be reached. */
const MARGIN = 16;
const MOST_ZOOM = 12;
const ZOOM_STEP = 1.5;
const DOUBLE_TAP_ZOOM = 3;
const PAN_STEP = 48;

const BOX_OF_INTEREST = '.box.asked, .card .box.marked, .box[aria-pressed=true]';

const ZOOM_KEYS: Partial<Record<string, number>> = {
  '+': ZOOM_STEP,
  '=': ZOOM_STEP,
  '-': 1 / ZOOM_STEP,
  '0': 1 / MOST_ZOOM,
};

type Point = [x: number, y: number];

export interface Zooming {
  viewport: HTMLElement;
  /** Has the picture's shape, and is placed and sized by the zoom. */
  stage: HTMLElement;
  buttons: HTMLElement[];
  /** Gives whether the key was one of its own. */
  press(key: KeyboardEvent): boolean;
  /** Brings a place on the stage, in fractions of it, into view. */
  bringIntoView(place: Point): void;
  stop(): void;
}

/** While a plain drag draws, it takes two fingers, Shift or another button to move the picture. */
function isForZoom(event: MouseEvent | TouchEvent, isDrawing: boolean): boolean {
  if (event.type === 'wheel') return true;
  if ('touches' in event) return !isDrawing || event.touches.length > 1;
  return event.button === 1 || (event.button === 0 && (!isDrawing || event.shiftKey));
}

/** Pinch, wheel, double tap and keys. The stage is sized, not scaled, so that lines stay thin. */
export function startZooming(picture: Picture, isDrawing: () => boolean): Zooming {
  const stage = element('div', { className: 'stage' });
  const viewport = element(
    'div',
    { className: 'viewport', tabIndex: 0, role: 'group', ariaLabel: strings.boxes.view },
    stage,
  );
  const view = select<HTMLElement, unknown>(viewport);
  const behaviour = zoom<HTMLElement, unknown>()
    .scaleExtent([1, MOST_ZOOM])
    .touchable(true)
    .filter(event => isForZoom(event, isDrawing()))
    .on('zoom', draw);
  /** The picture's size when all of it is in view, and the middle of the view in fractions of it. */
  let [width, height] = [1, 1];
  let middle: Point = [0.5, 0.5];

  const scale = (): number => zoomTransform(viewport).k;
  const zoomOut = iconButton('zoomOut', strings.boxes.zoomOut, () => zoomBy(1 / ZOOM_STEP));
  const zoomIn = iconButton('zoomIn', strings.boxes.zoomIn, () => zoomBy(ZOOM_STEP));

  function draw({ transform }: D3ZoomEvent<HTMLElement, unknown>): void {
    const { x, y, k } = transform;
    stage.classList.remove('gliding');
    const [left, top] = transform.invert([viewport.clientWidth / 2, viewport.clientHeight / 2]);
    stage.style.cssText = `translate: ${x}px ${y}px; width: ${width * k}px; height: ${height * k}px`;
    middle = [left / width, top / height];
    enable(zoomOut, k > 1);
    enable(zoomIn, k < MOST_ZOOM);
  }

  const centre = ([x, y]: Point): void => behaviour.translateTo(view, x * width, y * height);

  /** Buttons and keys have no place of their own to zoom in on. */
  function zoomBy(factor: number): void {
    behaviour.scaleBy(view, factor);
    const box = stage.querySelector<HTMLElement>(BOX_OF_INTEREST);
    if (!box) return;
    const { offsetLeft, offsetTop, offsetWidth, offsetHeight } = box;
    const [x, y] = [offsetLeft + offsetWidth / 2, offsetTop + offsetHeight / 2];
    behaviour.translateTo(view, x / scale(), y / scale());
  }

  function fit(): void {
    const room = (length: number): number => Math.max(1, length - 2 * MARGIN);
    const { clientWidth, clientHeight } = viewport;
    const share = Math.min(room(clientWidth) / picture.width, room(clientHeight) / picture.height);
    [width, height] = [picture.width * share, picture.height * share];
    behaviour.translateExtent([
      [-MARGIN, -MARGIN],
      [width + MARGIN, height + MARGIN],
    ]);
    centre(middle);
  }

  /** What was tapped comes to the middle, or a label near the edge would be cut off. */
  function toggleZoom(event: MouseEvent | TouchEvent): void {
    event.preventDefault();
    const at = pointer('changedTouches' in event ? event.changedTouches[0] : event, viewport);
    const [x, y] = zoomTransform(viewport).invert(at);
    behaviour.scaleTo(view, scale() > 1 ? 1 : DOUBLE_TAP_ZOOM);
    behaviour.translateTo(view, x, y);
    stage.classList.add('gliding');
  }

  view.call(behaviour).on('dblclick.zoom', toggleZoom);
  const resizes = new ResizeObserver(fit);
  resizes.observe(viewport);

  return {
    viewport,
    stage,
    buttons: [zoomOut, zoomIn],
    press(event) {
      // With Control or Command, these keys are the browser's own zoom.
      const factor = !event.ctrlKey && !event.metaKey && ZOOM_KEYS[event.key];
      const arrow = ARROWS[keyName(event)];
      const step = -PAN_STEP / scale();
      if (factor) zoomBy(factor);
      if (arrow) behaviour.translateBy(view, arrow[0] * step, arrow[1] * step);
      return Boolean(factor || arrow);
    },
    bringIntoView([x, y]) {
      const [left, top] = zoomTransform(viewport).apply([x * width, y * height]);
      const { clientWidth, clientHeight } = viewport;
      if (left < 0 || top < 0 || left > clientWidth || top > clientHeight) centre([x, y]);
    },
    stop: () => resizes.disconnect(),
  };
}
