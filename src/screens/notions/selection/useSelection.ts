import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useMatchingIdsMutation, type NotionFilter } from '../../../api/hooks/selection';
import { isSelecting, SELECTING } from '../../routes';

export interface Selection {
  /** Undefined unless the list is selecting. */
  ids?: ReadonlySet<string>;
  isAll: boolean;
  /** Select all is under way. */
  isFinding: boolean;
  problem?: string;
  begin(): void;
  end(): void;
  /** Begins selecting too. */
  toggle(id: string): void;
  toggleAll(): void;
}

interface Chosen {
  subject: string;
  ids: ReadonlySet<string>;
  /** From Select all until anything else is chosen. */
  all?: 'finding' | 'found';
}

const NONE: ReadonlySet<string> = new Set();

/** Another `subject` empties the selection, so that it holds nothing which the list does not. */
export function useSelection(filter: NotionFilter, subject: string): Selection {
  const navigation = useNavigation();
  const isOn = useNavigationState(isSelecting);
  const [findAll, { error }] = useMatchingIdsMutation();
  const [chosen, setChosen] = useState<Chosen>({ subject, ids: NONE });
  const [wasOn, setWasOn] = useState(isOn);
  if (wasOn !== isOn) setWasOn(isOn);
  if (chosen.subject !== subject || (wasOn && !isOn)) setChosen({ subject, ids: NONE });

  const begin = useCallback(() => navigation.dispatch(SELECTING), [navigation]);
  const toggle = useCallback(
    (id: string) => {
      begin();
      setChosen(old => {
        const ids = new Set(old.ids);
        if (!ids.delete(id)) ids.add(id);
        return { subject: old.subject, ids };
      });
    },
    [begin],
  );

  async function toggleAll(): Promise<void> {
    if (chosen.all) return setChosen({ subject, ids: NONE });
    const finding: Chosen = { ...chosen, all: 'finding' };
    setChosen(finding);
    const { data } = await findAll(filter);
    const found: Chosen = data?.length ? { subject, ids: new Set(data), all: 'found' } : chosen;
    setChosen(now => (now === finding ? found : now));
  }

  return {
    ids: isOn ? chosen.ids : undefined,
    isAll: chosen.all !== undefined,
    isFinding: chosen.all === 'finding',
    problem: error?.message,
    begin,
    end: () => isSelecting(navigation.getState() ?? {}) && navigation.goBack(),
    toggle,
    toggleAll,
  };
}
