import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface Leaving {
  /** The learner tried to leave with unsaved edits, and has to be asked. */
  asking: boolean;
  stay(): void;
  leave(): void;
}

/** Holds back every way of leaving the screen while there are unsaved edits. */
export function useLeaving(unsaved: boolean): Leaving {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<NavigationAction>();
  const [left, setLeft] = useState(false);

  usePreventRemove(unsaved && !left, ({ data }) => setAttempt(data.action));

  // In an effect, so that the guard above is off by then.
  useEffect(() => {
    if (left) navigation.dispatch(attempt ?? { type: 'GO_BACK' });
  }, [left, attempt, navigation]);

  return {
    asking: attempt !== undefined && !left,
    stay: () => setAttempt(undefined),
    leave: () => setLeft(true),
  };
}
