import type { Editor } from '@tiptap/core';
import type { Box } from '../../../../models/body/files';
import { boxNumbers } from '../../../../models/cards/boxNumbers';
import { keyName } from '../../../../shared/keyName';
import { strings } from '../../../../shared/strings';
import { TOUCH_TARGET } from '../../../../shared/theme';
import { answerLinesIn } from '../answerLine';
import { ARROWS, element, enable, iconButton } from '../fullScreen/controls';
import { picturesOf } from './pictures';
import type { Zooming } from '../fullScreen/zooming';
import { newPartId } from '../hiding/parts';
import { place } from './boxLayer';
import { boxListOf } from './boxList';
import { listenForDrags } from './dragging';
import { middleOf, moved, resized, spanning, type Point } from './shapes';
import { createSliders } from './sliders';

const words = strings.boxes;

/** In points. */
const KEY_STEP = 4;

export interface Drawing {
  /** Lies over the picture. */
  layer: HTMLElement;
  status: HTMLElement;
  help: HTMLElement[];
  buttons: HTMLElement[];
  /** Gives whether the key was one of its own. */
  press(key: KeyboardEvent): boolean;
}

/** Lets the learner draw and change the boxes of the picture at a position in the editor. */
export function startDrawing(editor: Editor, at: number, zooming: Zooming): Drawing {
  const list = boxListOf(editor, at, () => draw());
  const isBelowLine = answerLinesIn(editor.state.doc).some(line => line < at);
  let selected: number | undefined;

  const size = (): DOMRect => zooming.stage.getBoundingClientRect();
  const layer = element('span', { className: 'boxes' });
  const status = element('p', { role: 'status' });
  const undo = iconButton('undo', strings.editor.undo, list.undo);
  const redo = iconButton('redo', strings.editor.redo, list.redo);
  const remove = iconButton('remove', words.remove, removeSelected);
  const sliders = createSliders((side, to) => {
    const by = to - list.all()[selected!]![side];
    const way = side === 'left' || side === 'width' ? { x: by, y: 0 } : { x: 0, y: by };
    nudge(way, side === 'width' || side === 'height');
  });

  function boxButton(index: number): HTMLElement {
    const choose = (): void => select(index);
    const button = element('button', { className: 'box marked', onclick: choose });
    button.onfocus = () => {
      choose();
      keepInView(list.all()[index]!);
    };
    return layer.appendChild(button);
  }

  function draw(boxes = list.all()): void {
    const numbers = boxNumbers([...picturesOf(editor.state.doc, { from: 0, to: at }), { boxes }]);
    if (selected !== undefined && selected >= list.all().length) selected = undefined;
    while (layer.children.length > boxes.length) layer.lastChild?.remove();
    boxes.forEach((box, index) => {
      const button = (layer.children[index] as HTMLElement | undefined) ?? boxButton(index);
      button.dataset.number = `${numbers.get(box.part)}`;
      button.ariaLabel = words.box(numbers.get(box.part)!);
      button.ariaPressed = `${index === selected}`;
      place(button, box);
    });

    const { size: cards } = new Set(list.all().map(box => box.part));
    const count = cards > 0 ? words.cards(cards) : words.howToDraw;
    const text = isBelowLine ? words.belowAnswerLine : count;
    // A screen reader would say it again at each move.
    if (status.textContent !== text) status.textContent = text;
    sliders.show(boxes[selected ?? -1], layer.children[selected ?? -1]?.ariaLabel ?? '');
    enable(undo, list.canUndo());
    enable(redo, list.canRedo());
    enable(remove, selected !== undefined);
  }

  function select(index: number | undefined): void {
    selected = index;
    draw();
  }

  function keepInView(box: Box): void {
    const { x, y } = middleOf(box);
    zooming.bringIntoView([x, y]);
  }

  function nudge(by: Point, resizes: boolean): void {
    const box = list.all()[selected!]!;
    const changed = resizes ? resized(box, by, size()) : moved(box, by);
    list.change(list.all().with(selected!, changed), `nudge ${selected}`);
    keepInView(changed);
  }

  /** In the middle of the view, for whoever cannot drag. */
  function add(): void {
    const [{ left, top, width, height }, view] = [size(), zooming.viewport.getBoundingClientRect()];
    const corner = (way: number): Point => ({
      x: (view.left + view.width / 2 + way * TOUCH_TARGET - left) / width,
      y: (view.top + view.height / 2 + (way * TOUCH_TARGET) / 4 - top) / height,
    });
    list.change([...list.all(), spanning(newPartId(), corner(-1), corner(1), size())]);
    (layer.lastChild as HTMLElement).focus();
  }

  function removeSelected(): void {
    if (selected === undefined) return;
    const others = list.all().toSpliced(selected, 1);
    selected = undefined;
    if (document.activeElement !== remove) zooming.viewport.focus();
    list.change(others);
  }

  const keys: Partial<Record<string, () => void>> = {
    'mod+z': list.undo,
    'mod+shift+z': list.redo,
    'mod+y': list.redo,
    delete: removeSelected,
    backspace: removeSelected,
  };

  listenForDrags(zooming, {
    boxes: list.all,
    selected: () => selected,
    select,
    preview: draw,
    commit: list.change,
  });
  draw();

  const hint = matchMedia('(pointer: fine)').matches
    ? `${words.howToZoomWithMouse} ${words.keys}`
    : words.howToZoom;

  return {
    layer,
    status,
    help: [sliders.dom, element('p', { className: 'hint' }, hint)],
    buttons: [undo, redo, iconButton('add', words.add, add), remove],
    press(event) {
      const name = keyName(event);
      const [x, y] = (selected !== undefined && ARROWS[name]) || [];
      if (x === undefined || y === undefined) {
        keys[name]?.();
        return name in keys;
      }
      const { width, height } = size();
      nudge({ x: (x * KEY_STEP) / width, y: (y * KEY_STEP) / height }, event.shiftKey);
      return true;
    },
  };
}
