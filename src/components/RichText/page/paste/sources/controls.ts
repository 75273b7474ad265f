const WITHOUT_TEXT = /^(hidden|password|file|image|color)$/;

function shownBy(input: HTMLInputElement): string {
  if (input.type === 'checkbox') return input.checked ? '☑' : '☐';
  if (input.type === 'radio') return input.checked ? '◉' : '○';
  return WITHOUT_TEXT.test(input.type) ? '' : input.value;
}

/** A form's ticks and answers become text. */
export function readControls(body: HTMLElement): void {
  for (const input of body.querySelectorAll('input')) input.replaceWith(shownBy(input));
  for (const menu of body.querySelectorAll('select')) {
    menu.replaceWith(Array.from(menu.selectedOptions, option => option.text).join(', '));
  }
}
