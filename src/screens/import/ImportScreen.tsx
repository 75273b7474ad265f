import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { Imported } from '../../api/hooks/import';
import { FIRST_CHOICES } from '../../models/import/choices';
import type { StackProps } from '../routes';
import { DoneStep } from './DoneStep';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';
import { usePreview } from './usePreview';

export function ImportScreen({ navigation }: StackProps<'Import'>): ReactNode {
  // Held here, so that Back finds the pasted rows, and Undo the choices, as they were.
  const [rows, setRows] = useState('');
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const [imported, setImported] = useState<Imported>();
  const previewing = usePreview();
  const { preview } = previewing;

  function closePreview(): void {
    previewing.close();
    setChoices(FIRST_CHOICES);
  }

  // The system's Back goes back one step, as the screen's own does. A link may still lead away.
  usePreventRemove(preview !== undefined && !imported, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') closePreview();
    else navigation.dispatch(action);
  });

  return (
    <>
      {imported ? (
        <DoneStep
          imported={imported}
          onUndone={() => previewing.compareAgain().then(() => setImported(undefined))}
          onBack={navigation.goBack}
          onDone={() => navigation.popTo('Tabs', { screen: 'Notions' })}
          onQuiz={id => navigation.replace('Quiz', { id })}
        />
      ) : preview ? (
        <ReviewStep
          preview={preview}
          previewing={previewing}
          choices={choices}
          onChange={setChoices}
          onBack={closePreview}
          onImported={setImported}
        />
      ) : (
        <SourceStep
          rows={rows}
          onType={setRows}
          previewing={previewing}
          onBack={navigation.goBack}
        />
      )}
      {previewing.dialog}
    </>
  );
}
