import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { Imported } from '../../api/hooks/import';
import { useAnnouncement } from '../../components/accessibility';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { strings } from '../../shared/strings';
import { useUndo } from './useUndo';

const words = strings.importing;

interface Props {
  imported: Imported;
  onUndone(): void;
  onBack(): void;
  onDone(): void;
}

export function DoneStep({ imported, onUndone, onBack, onDone }: Props): ReactNode {
  const { undo, dialog, problem } = useUndo();
  const title = words.imported(imported.count);
  useAnnouncement(title);
  return (
    <Screen
      scrolls
      title={words.title}
      back={{ onPress: onBack }}
      footer={<Button label={strings.done} onPress={onDone} />}
    >
      <EmptyState glyph={Check} title={title} hint={words.dueToday(imported.dueToday)}>
        <Button
          kind="quiet"
          glyph={Undo}
          label={words.undo}
          onPress={async () => (await undo()) && onUndone()}
        />
        <Notice message={problem} />
      </EmptyState>
      {dialog}
    </Screen>
  );
}
