import { strings } from '../../shared/strings';
import { pageHtml } from './page.generated';
import { takesFocus, type FromPage, type ToPage } from './protocol';

// The page takes some 200 ms to start, so one iframe is started early and lent to each screen.

export interface Holder {
  slot: HTMLElement;
  receive(message: FromPage): void;
}

// Browsers send no event when a frame's process dies or hangs.
const PING_INTERVAL_MS = 1000;
const MISSED_PINGS_LIMIT = 4;

/** The last one has the frame; the others are on screens beneath it. */
const holders: Holder[] = [];
let ready = false;
let missedPings = 0;
let missedPingsLimit = MISSED_PINGS_LIMIT;

const parking = document.body.appendChild(document.createElement('div'));
parking.inert = true;
parking.ariaHidden = 'true';
parking.style.cssText = 'position: fixed; inset: 0; visibility: hidden';

let frame = parking.appendChild(createFrame());

function createFrame(): HTMLIFrameElement {
  const iframe = document.createElement('iframe');
  iframe.title = strings.editor.frame;
  // Left unset, a closing dialog would set it to -1, out of the keyboard's reach.
  iframe.tabIndex = 0;
  iframe.sandbox.add('allow-scripts');
  iframe.style.cssText = 'position: absolute; width: 100%; height: 100%; border: 0';
  iframe.srcdoc = pageHtml;
  return iframe;
}

const post = (message: ToPage): void =>
  frame.contentWindow?.postMessage(JSON.stringify(message), '*');

function restartIn(parent: HTMLElement): void {
  ready = false;
  missedPings = 0;
  frame.remove();
  frame = parent.appendChild(createFrame());
}

function handOver(): void {
  const holder = holders.at(-1);
  const parent = holder?.slot ?? parking;
  missedPingsLimit = MISSED_PINGS_LIMIT;
  // Only moveBefore keeps a moved frame running.
  if (!('moveBefore' in Element.prototype && frame.isConnected && parent.isConnected)) {
    return restartIn(parent);
  }
  parent.moveBefore(frame, null);
  if (!ready) return;
  post({ type: 'show', html: '', editable: false });
  holder?.receive({ type: 'ready' });
}

addEventListener('message', ({ source, data }) => {
  if (source !== frame.contentWindow) return;
  const message: FromPage = JSON.parse(data);
  ready = true;
  missedPings = 0;
  // Keys stay inside a frame, where the app's shortcuts would not hear them.
  if (message.type === 'key') {
    const key = { ...message.key, bubbles: true, cancelable: true };
    document.body.dispatchEvent(new KeyboardEvent('keydown', key));
  } else {
    holders.at(-1)?.receive(message);
  }
});

setInterval(() => {
  const holder = holders.at(-1);
  if (!holder || !ready) return;
  if (missedPings++ < missedPingsLimit) return post({ type: 'ping' });
  // The page may only have been slow, and would then be just as slow again.
  missedPingsLimit *= 4;
  restartIn(holder.slot);
}, PING_INTERVAL_MS);

/** Takes the frame, and returns the function that gives it back. */
export function holdFrame(holder: Holder): () => void {
  holders.push(holder);
  handOver();
  return () => {
    const hadFrame = holders.at(-1) === holder;
    holders.splice(holders.indexOf(holder), 1);
    if (hadFrame) handOver();
  };
}

export function postAs(holder: Holder | null, message: ToPage): void {
  if (holder !== holders.at(-1)) return;
  if (takesFocus(message)) frame.focus();
  post(message);
}
