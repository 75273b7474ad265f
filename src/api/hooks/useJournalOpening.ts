import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { toFailure, type Failure } from '../../shared/failure';
import { files } from '../device/files/files';
import { photos } from '../device/photos/photos';
import { startCatchingUp } from '../journal/catchUp';
import { useServices } from './ServicesProvider';
import { journalApi } from './store';

interface Opening {
  isOpen: boolean;
  /** How far the upgrade of an older journal has come. */
  upgraded?: number;
  failure?: Failure;
}

export function useJournalOpening(): Opening & { retry(): void } {
  const { journal } = useServices();
  const dispatch = useDispatch();
  const [opening, setOpening] = useState<Opening>({ isOpen: false });
  const pending = !opening.isOpen && opening.failure === undefined;

  useEffect(() => {
    if (!pending) return;
    journal
      .open(upgraded => setOpening({ isOpen: false, upgraded }))
      .then(
        () => setOpening({ isOpen: true }),
        error => setOpening({ isOpen: false, failure: toFailure(error) }),
      );
  }, [journal, pending]);

  useEffect(
    () => (opening.isOpen ? startCatchingUp(journal) : undefined),
    [journal, opening.isOpen],
  );

  // A kill can leave the copy of a backup or a photo behind, which would outlive an erased journal.
  useEffect(() => {
    for (const { discardCopies } of [files, photos]) discardCopies().catch(toFailure);
  }, []);

  return {
    ...opening,
    retry() {
      journal.reset();
      dispatch(journalApi.util.resetApiState());
      setOpening({ isOpen: false });
    },
  };
}
