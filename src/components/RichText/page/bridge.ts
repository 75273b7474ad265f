import type { FromPage, ToPage } from '../protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/**
 * In a browser the app talks through a port. After a tap, Chromium holds a message to a window back
 * until it has drawn the next frame.
 */
function openPort(): MessagePort {
  const { port1, port2 } = new MessageChannel();
  parent.postMessage(null, '*', [port2]);
  port1.start();
  return port1;
}

const port = parent === window ? undefined : openPort();

export const send = (message: FromPage): void =>
  (port ?? window.ReactNativeWebView)?.postMessage(JSON.stringify(message));

export const notify = (message: string): void => send({ type: 'notice', message });
export const withdrawNotice = (): void => send({ type: 'notice' });

export function listen(receive: (message: ToPage) => void): void {
  // Android dispatches on the document and iOS on the window; capturing hears both.
  (port ?? window).addEventListener(
    'message',
    event => receive(JSON.parse((event as MessageEvent<string>).data)),
    { capture: true },
  );
}
