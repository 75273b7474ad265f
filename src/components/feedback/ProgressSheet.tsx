import type { ReactNode } from 'react';
import { Sheet } from '../layout/Sheet';
import { ProgressBar } from './ProgressBar';

/** A dialog for a long job, since every other screen would have to wait for the journal. */
export const ProgressSheet = ({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode => (
  <Sheet title={label}>
    <ProgressBar label={label} fraction={fraction} />
  </Sheet>
);
