import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { connect } from './database/connection';
import { allowReopen } from './database/reopen';
import { describeFailure } from './failure';
import { journalApi } from './store';

interface Opening {
  isOpen: boolean;
  failure?: string;
}

export function useJournalOpening(): Opening & { retry(): void } {
  const dispatch = useDispatch();
  const [opening, setOpening] = useState<Opening>({ isOpen: false });
  const pending = !opening.isOpen && opening.failure === undefined;

  useEffect(() => {
    if (!pending) return;
    connect().then(
      () => setOpening({ isOpen: true }),
      error => setOpening({ isOpen: false, failure: describeFailure(error) }),
    );
  }, [pending]);

  return {
    ...opening,
    retry() {
      allowReopen();
      dispatch(journalApi.util.resetApiState());
      setOpening({ isOpen: false });
    },
  };
}
