import { strings } from '../../shared/strings';
import { kindOf, useBackUpMutation } from './backup';

interface SafetyBackup {
  backUp(): void;
  isBackingUp: boolean;
  outcome: { message: string | undefined; kind: 'problem' | 'info' };
}

const ignoreProgress = (): void => undefined;

/** The backup that is offered before a journal is removed from the device. */
export function useSafetyBackup(): SafetyBackup {
  const [backUp, { data, error, isLoading }] = useBackUpMutation();
  const done: SafetyBackup['outcome'] = data
    ? { kind: kindOf(data), message: strings.backup.backedUp(data) }
    : { kind: 'info', message: undefined };
  return {
    backUp: () => void backUp(ignoreProgress),
    isBackingUp: isLoading,
    outcome: error ? { kind: 'problem', message: error.message } : done,
  };
}
