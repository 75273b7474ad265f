import { strings } from '../../shared/strings';
import { useBackUpMutation } from './backup';

interface SafetyBackup {
  backUp(): void;
  isBackingUp: boolean;
  outcome: { message: string | undefined; kind: 'problem' | 'info' };
}

const ignoreProgress = (): void => undefined;

/** The backup that is offered before a journal is removed from the device. */
export function useSafetyBackup(): SafetyBackup {
  const [backUp, { data, error, isLoading }] = useBackUpMutation();
  const done = data ? strings.settings.backedUp(data) : undefined;
  return {
    backUp: () => void backUp(ignoreProgress),
    isBackingUp: isLoading,
    outcome: error ? { kind: 'problem', message: error.message } : { kind: 'info', message: done },
  };
}
