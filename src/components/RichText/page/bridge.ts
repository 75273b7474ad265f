import type { FromPage, ToPage } from '../protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function send(message: FromPage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else parent.postMessage(json, '*');
}

export const notify = (message: string): void => send({ type: 'notice', message });
export const withdrawNotice = (): void => send({ type: 'notice' });

export function listen(receive: (message: ToPage) => void): void {
  // Android dispatches on the document and iOS on the window; capturing hears both.
  addEventListener(
    'message',
    ({ source, data }) => {
      if (window.ReactNativeWebView || source === parent) receive(JSON.parse(data));
    },
    { capture: true },
  );
}
