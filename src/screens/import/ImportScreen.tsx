import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { Imported } from '../../api/hooks/import';
import type { StackProps } from '../routes';
import { DoneStep } from './DoneStep';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';
import { choicesFor, type Choices } from './useReview';

export function ImportScreen({ navigation }: StackProps<'Import'>): ReactNode {
  // Held here, so that Back finds the pasted rows, and Undo the choices, as they were.
  const [rows, setRows] = useState('');
  const [choices, setChoices] = useState<Choices>();
  const [imported, setImported] = useState<Imported>();

  // The system's Back goes back one step, as the screen's own does. A link may still lead away.
  usePreventRemove(choices !== undefined && !imported, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setChoices(undefined);
    else navigation.dispatch(action);
  });

  if (imported) {
    return (
      <DoneStep
        imported={imported}
        onUndone={() => setImported(undefined)}
        onBack={navigation.goBack}
        onDone={() => navigation.popTo('Tabs', { screen: 'Notions' })}
      />
    );
  }
  if (choices) {
    return (
      <ReviewStep
        choices={choices}
        onChange={setChoices}
        onBack={() => setChoices(undefined)}
        onImported={setImported}
      />
    );
  }
  return (
    <SourceStep
      rows={rows}
      onType={setRows}
      onRead={source => setChoices(choicesFor(source))}
      onBack={navigation.goBack}
    />
  );
}
