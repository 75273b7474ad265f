import { strings } from '../../../shared/strings';
import { countTap } from '../../controls/tapGuard/useTapGuard';
import { pageHtml } from '../page.generated';
import { takesFocus, type FromPage, type ToPage } from '../protocol';
import { fillScreen } from './fillScreen.web';
import { createLending, type Lending } from './lending';

// The page takes some 200 ms to start, so one iframe is started early and lent to each screen.

// Browsers send no event when a frame's process dies or hangs.
const PING_INTERVAL_MS = 1000;
const MISSED_PINGS_LIMIT = 4;

/** Null until the page has spoken. */
let missedPings: number | null = null;
let missedPingsLimit = MISSED_PINGS_LIMIT;
/** The page hands it over as it starts. */
let port: MessagePort | undefined;

/** Set while the frame fills the screen. */
let putBack: (() => void) | undefined;

function setFullScreen(isOpen: boolean): void {
  putBack?.();
  putBack = isOpen ? fillScreen(frame, () => post({ type: 'leaveFullScreen' })) : undefined;
}

const parking = document.body.appendChild(document.createElement('div'));
parking.inert = true;
parking.ariaHidden = 'true';
// Chromium stops drawing a frame that is `hidden`, and needs a whole display frame to wake it.
parking.style.cssText = 'position: fixed; inset: 0; z-index: -1; opacity: 0';

function moveTo(slot: HTMLElement = parking): void {
  missedPingsLimit = MISSED_PINGS_LIMIT;
  setFullScreen(false);
  // Only moveBefore keeps a moved frame running.
  if ('moveBefore' in Element.prototype && frame.isConnected && slot.isConnected) {
    slot.moveBefore(frame, null);
    // Laid out now, it learns its size before the next display frame and not during it.
    frame.getBoundingClientRect();
  } else {
    restartIn(slot);
  }
}

export const sharedFrame: Lending<HTMLElement> = createLending(
  moveTo,
  slot => slot.offsetWidth > 0,
);

let frame = startIn(parking);

function post(message: ToPage): void {
  // Chromium blurs a frame that is focused again, and the keys typed meanwhile are lost.
  if (takesFocus(message) && document.activeElement !== frame) frame.focus();
  port?.postMessage(JSON.stringify(message));
}

function startIn(parent: HTMLElement): HTMLIFrameElement {
  const iframe = document.createElement('iframe');
  iframe.title = strings.editor.frame;
  // Left unset, a closing dialog would set it to -1, out of the keyboard's reach.
  iframe.tabIndex = 0;
  iframe.sandbox.add('allow-scripts');
  // A sandboxed frame has no origin that could be named.
  iframe.allow = 'autoplay *';
  iframe.style.cssText = 'position: absolute; width: 100%; height: 100%; padding: 0; border: 0';
  iframe.srcdoc = pageHtml;
  // For a moment after the frame has taken the focus, a busy Chromium still sends keys here.
  iframe.addEventListener('keypress', ({ key }) => {
    if (key.length === 1) post({ type: 'strayKey', text: key });
  });
  missedPings = null;
  sharedFrame.attach({ post });
  return parent.appendChild(iframe);
}

function restartIn(parent: HTMLElement): void {
  setFullScreen(false);
  port?.close();
  frame.remove();
  frame = startIn(parent);
}

function receive({ data }: MessageEvent<string>): void {
  const message: FromPage = JSON.parse(data);
  missedPings = 0;
  if (message.type === 'fullScreen') {
    setFullScreen(message.isOpen);
    return message.tap && countTap(message.tap);
  }
  if (message.type !== 'key') return sharedFrame.receive(message);
  // Keys stay inside a frame, where the app's shortcuts would not hear them.
  const key = { ...message.key, bubbles: true, cancelable: true };
  document.body.dispatchEvent(new KeyboardEvent('keydown', key));
}

addEventListener('message', ({ source, ports }) => {
  if (source !== frame.contentWindow || !ports[0]) return;
  port = ports[0];
  port.onmessage = receive;
});

setInterval(() => {
  const slot = frame.parentElement;
  if (!slot || slot === parking || missedPings === null) return;
  if (missedPings++ < missedPingsLimit) return post({ type: 'ping' });
  // The page may only have been slow, and would then be just as slow again.
  missedPingsLimit *= 4;
  restartIn(slot);
}, PING_INTERVAL_MS);
