import { useState, type ReactNode } from 'react';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Sheet } from '../../components/layout/Sheet';

interface Progress {
  /** A dialog while the job runs, since every other screen would have to wait for the journal. */
  dialog: ReactNode;
  run<T>(job: (onProgress: (fraction: number) => void) => Promise<T>): Promise<T>;
}

export function useProgress(label: string): Progress {
  const [fraction, setFraction] = useState<number>();
  return {
    dialog: fraction !== undefined && (
      <Sheet title={label}>
        <ProgressBar label={label} fraction={fraction} />
      </Sheet>
    ),
    async run(job) {
      setFraction(0);
      const outcome = await job(setFraction);
      setFraction(undefined);
      return outcome;
    },
  };
}
