import { send } from './bridge';

// It takes the app a moment to move the cursor to the formula's field or to the next title. What is
// typed meanwhile still comes here, and is passed on once the cursor has gone.

let held: string[] | null = null;

export function holdTyping(): void {
  held ??= [];
}

export function releaseTyping(): void {
  if (held?.length) send({ type: 'typedAhead', text: held.join('') });
  held = null;
}

function hold(event: KeyboardEvent): void {
  const { key, ctrlKey, metaKey, altKey } = event;
  if (!held) return;
  // Even Shift would count as going back to the text.
  event.stopPropagation();
  // AltGr is Control and Alt.
  if (metaKey || (ctrlKey && !altKey)) return;
  if (key === 'Backspace') held.pop();
  else if (key === 'Enter') held.push(' ');
  else if (key.length === 1) held.push(key);
  else return;
  event.preventDefault();
}

addEventListener('keydown', hold, { capture: true });
for (const event of ['blur', 'focus', 'mousedown']) addEventListener(event, releaseTyping);
