import { useState, type ReactNode } from 'react';
import { ProgressSheet } from '../../components/feedback/ProgressSheet';

interface Progress {
  /** Shows while the job runs. */
  dialog: ReactNode;
  run<T>(job: (onProgress: (fraction: number) => void) => Promise<T>): Promise<T>;
}

export function useProgress(label: string): Progress {
  const [fraction, setFraction] = useState<number>();
  return {
    dialog: fraction !== undefined && <ProgressSheet label={label} fraction={fraction} />,
    async run(job) {
      setFraction(0);
      const outcome = await job(setFraction);
      setFraction(undefined);
      return outcome;
    },
  };
}
