import type { Box } from '../../../../models/body/files';
import { strings } from '../../../../shared/strings';
import { element } from '../fullScreen/controls';

const SIDES = ['left', 'top', 'width', 'height'] as const;

export interface Sliders {
  dom: HTMLElement;
  show(box: Box | undefined, name: string): void;
}

/** Place a box for a screen reader on a phone, which has neither drags nor arrow keys. */
export function createSliders(
  onInput: (side: (typeof SIDES)[number], to: number) => void,
): Sliders {
  const inputs = SIDES.map(side => {
    const input = element('input', { type: 'range', name: side });
    input.oninput = () => onInput(side, input.valueAsNumber / 100);
    return { side, input };
  });
  const dom = element(
    'div',
    { className: 'sliders', role: 'group' },
    ...inputs.map(({ side, input }) => element('label', {}, strings.boxes.place[side], input)),
  );
  return {
    dom,
    show(box, name) {
      Object.assign(dom, { hidden: !box, ariaLabel: name });
      for (const { side, input } of inputs) input.valueAsNumber = (box?.[side] ?? 0) * 100;
    },
  };
}
