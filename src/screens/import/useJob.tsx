import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ProgressSheet } from '../../components/feedback/ProgressSheet';
import { useToast } from '../../components/feedback/Toast';
import { toFailure } from '../../shared/failure';
import { nextTask } from '../../shared/nextTask';
import type { Checkpoint } from '../../shared/progress';
import { strings } from '../../shared/strings';

/** How long work may go on before the screen has a turn. */
const TURN_MS = 40;
/** Drawing the progress at every turn would slow the work. */
const PROGRESS_MS = 200;
/** A job that only reads shows its sheet after this, so that a short one does not flash. */
const QUIET_MS = 400;

class Cancelled extends Error {}

export interface Job {
  /** Gives undefined if the work fails, is cancelled, or gives way to later work. */
  run<T>(work: (checkpoint: Checkpoint) => Promise<T>): Promise<T | undefined>;
  isRunning: boolean;
  problem?: string;
  /** Shows the progress, with Cancel. */
  dialog: ReactNode;
}

/** Long work that keeps the screen responding. It is cancelled when the screen goes. */
export function useJob(label: string, { writes = false } = {}): Job {
  const [state, setState] = useState<{ fraction?: number; isShown?: boolean; problem?: string }>(
    {},
  );
  const current = useRef<{ isCancelled: boolean }>(null);
  const toast = useToast();
  function cancel(): void {
    if (current.current) current.current.isCancelled = true;
  }
  useEffect(() => cancel, []);

  async function run<T>(work: (checkpoint: Checkpoint) => Promise<T>): Promise<T | undefined> {
    cancel();
    const own = (current.current = { isCancelled: false });
    const update = (changes: typeof state): void => {
      if (current.current === own) setState(before => ({ ...before, ...changes }));
    };
    let [lastTurn, lastProgress] = [Date.now(), 0];
    const checkpoint: Checkpoint = fraction => {
      if (own.isCancelled) throw new Cancelled();
      if (Date.now() - lastTurn < TURN_MS) return Promise.resolve();
      if (lastTurn - lastProgress >= PROGRESS_MS) {
        lastProgress = lastTurn;
        update({ fraction });
      }
      return nextTask().then(() => void (lastTurn = Date.now()));
    };

    setState({ fraction: 0, isShown: writes });
    const showing = setTimeout(() => update({ isShown: true }), QUIET_MS);
    try {
      const result = await work(checkpoint);
      // What was written before Cancel was heard stands, and must be told.
      return writes || !own.isCancelled ? result : undefined;
    } catch (error) {
      if (!(error instanceof Cancelled)) update({ problem: toFailure(error).message });
      else if (writes) toast(strings.importing.cancelled);
    } finally {
      clearTimeout(showing);
      update({ fraction: undefined });
    }
  }

  const { fraction, isShown, problem } = state;
  const isRunning = fraction !== undefined;
  const dialog = isRunning && isShown && (
    <ProgressSheet label={label} fraction={fraction} onCancel={cancel} />
  );
  return { run, isRunning, problem, dialog };
}
