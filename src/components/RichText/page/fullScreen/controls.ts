// The page's own controls, drawn like the app's.

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

const LENS = 'M19 11a8 8 0 1 1-16 0 8 8 0 0 1 16 0M21 21l-4.3-4.3M8 11h6';

/** Outlines on a grid of 24. */
const ICONS = {
  close: 'M6 6l12 12M18 6L6 18',
  zoomIn: `${LENS}M11 8v6`,
  zoomOut: LENS,
  undo: 'M9 4L4 9l5 5M4 9h10.5a5.5 5.5 0 0 1 0 11H11',
  redo: 'M15 4l5 5-5 5M20 9H9.5a5.5 5.5 0 0 0 0 11H13',
  add: 'M3 4h18v16H3zM8 12h8M12 8v8',
  remove: 'M3 6h18M8 6V3h8v3M5 6v15h14V6M10 11v6M14 11v6',
};

export const textButton = (
  className: 'primary' | 'quiet',
  label: string,
  onclick: (event: MouseEvent) => void,
): HTMLButtonElement => element('button', { className, onclick }, label);

export const iconButton = (
  icon: keyof typeof ICONS,
  label: string,
  onclick: (event: MouseEvent) => void,
): HTMLButtonElement =>
  element('button', {
    ariaLabel: label,
    title: label,
    onclick,
    innerHTML: `<svg aria-hidden="true" viewBox="0 0 24 24"><path d="${ICONS[icon]}"/></svg>`,
  });

/** Not `disabled`, which would take the focus from a button that has just been pressed. */
export function enable(button: HTMLElement, isEnabled: boolean): void {
  button.ariaDisabled = `${!isEnabled}`;
}

/** Steps by the arrow keys, by their `keyName`. */
export const ARROWS: Partial<Record<string, [x: number, y: number]>> = {
  arrowleft: [-1, 0],
  arrowright: [1, 0],
  arrowup: [0, -1],
  arrowdown: [0, 1],
};
