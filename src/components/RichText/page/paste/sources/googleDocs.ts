import { all } from '../dom';

const INDENTATION_AT_EDGE = /^\n\s*|\n\s*$/g;

/** Google Docs marks all white space as meant, even the markup's, but breaks lines only with `<br>`. */
export function readGoogleDocs(body: HTMLElement): void {
  for (const element of all(body, '[id^="docs-internal-guid"] *')) {
    for (const text of element.childNodes) {
      if (text instanceof Text)
        text.data = text.data.replace(INDENTATION_AT_EDGE, '').replace(/\s*\n\s*/g, ' ');
    }
  }
}
