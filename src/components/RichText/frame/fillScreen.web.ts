/** All that does not hold an element, and could be reached. */
const around = (element: Element): HTMLElement[] =>
  element.parentElement && element !== document.body
    ? [...element.parentElement.children]
        .filter((other): other is HTMLElement => other instanceof HTMLElement)
        .filter(other => other !== element && !other.inert)
        .concat(around(element.parentElement))
    : [];

/**
 * Lifts a frame over the whole window, and gives the function that puts it back. A popover stays
 * where it is in the document, so the frame runs on, and no transform around it holds it in.
 */
export function fillScreen(frame: HTMLIFrameElement, onRequestClose: () => void): () => void {
  const others = around(frame);
  const listening = new AbortController();
  const { signal } = listening;

  frame.popover = 'manual';
  frame.showPopover();
  frame.style.position = 'fixed';
  for (const other of others) other.inert = true;

  // The browser's Back. Where it cannot be held back, the screen is left as well.
  window.navigation?.addEventListener(
    'navigate',
    event => {
      if (event.navigationType !== 'traverse') return;
      event.preventDefault();
      onRequestClose();
    },
    { signal },
  );
  addEventListener('popstate', onRequestClose, { signal });

  return () => {
    listening.abort();
    frame.popover = null;
    frame.style.position = 'absolute';
    for (const other of others) other.inert = false;
  };
}
