import { all, create } from '../dom';

const DOCUMENT = '[id^="docs-internal-guid"]';
/** A space after tabs is the text's own. */
const INDENTATION_AT_EDGE = /^\n(\t+| *)|\n\s*$/g;

/** Google Docs marks all white space as meant, even the markup's, but breaks lines only with `<br>`. */
export function readGoogleDocs(body: HTMLElement): void {
  for (const element of all(body, `${DOCUMENT}, ${DOCUMENT} *`)) {
    for (const text of element.childNodes) {
      if (text instanceof Text)
        text.data = text.data.replace(INDENTATION_AT_EDGE, '').replace(/\s*\n\s*/g, ' ');
    }
  }
  // A checklist's boxes are pictures.
  for (const item of all(body, 'li[role="checkbox"]')) {
    const box = create(item, 'input');
    box.setAttribute('type', 'checkbox');
    box.toggleAttribute('checked', item.ariaChecked === 'true');
    item.querySelector(':scope > img')?.remove();
    (item.querySelector('p') ?? item).prepend(box, ' ');
  }
}
