import type { FromPage, ToPage } from '../protocol';
import type { FrameHandle } from './frameTypes';

type Receive = (message: FromPage) => void;

/** One running page that screens take in turn. To each, it seems to have just started. */
export interface Lending<Slot> {
  /** Gives the page to lend, or null. It counts as running from its first message. */
  attach(page: FrameHandle | null): void;
  receive: Receive;
  /** Takes the page, and returns the function that gives it back. */
  hold(slot: Slot, receive: Receive): () => void;
  post(slot: Slot | null, message: ToPage): void;
}

/** `move` puts the page into a slot or, without one, out of sight. */
export function createLending<Slot>(
  move: (slot: Slot | undefined) => void,
  isShown: (slot: Slot) => boolean = () => true,
): Lending<Slot> {
  /** The last one has the page; the others are on screens beneath it. */
  const holders: { slot: Slot; receive: Receive }[] = [];
  let page: FrameHandle | null = null;
  let running = false;

  function handOver(): void {
    move(holders.at(-1)?.slot);
    if (!running) return;
    page?.post({ type: 'show', html: '', editable: false });
    holders.at(-1)?.receive({ type: 'ready' });
  }

  return {
    attach(next) {
      page = next;
      running = false;
    },
    receive(message) {
      running = true;
      holders.at(-1)?.receive(message);
    },
    hold(slot, receive) {
      const holder = { slot, receive };
      const current = holders.at(-1);
      // A sync can bring up a body on a screen beneath, which must not take the page from typing.
      if (current && isShown(current.slot) && !isShown(slot)) {
        holders.splice(-1, 0, holder);
      } else {
        holders.push(holder);
        handOver();
      }
      return () => {
        const hadPage = holders.at(-1) === holder;
        holders.splice(holders.indexOf(holder), 1);
        if (hadPage) handOver();
      };
    },
    post(slot, message) {
      if (slot === holders.at(-1)?.slot) page?.post(message);
    },
  };
}
