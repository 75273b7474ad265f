import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useLastImportQuery } from '../../api/hooks/import';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { Sheet } from '../../components/layout/Sheet';
import { dayLabels } from '../../shared/dayLabels';
import { strings } from '../../shared/strings';
import { useUndo } from './useUndo';

const words = strings.importing;

/** Offers to undo the last import, also days later. */
export function LastImport(): ReactNode {
  const { data: last } = useLastImportQuery();
  const { undo, dialog, problem } = useUndo();
  const [asking, setAsking] = useState(false);
  if (!last) return dialog;

  return (
    <Section title={words.last} about={words.aboutLast(last.count, dayLabels.date(last.day))}>
      <Row danger label={words.undoLast} glyph={Undo} onPress={() => setAsking(true)} />
      <Notice message={problem} />
      {asking && (
        <Sheet title={words.undoTitle} message={words.aboutUndo} onClose={() => setAsking(false)}>
          <Button
            kind="danger"
            label={words.undo}
            onPress={() => {
              setAsking(false);
              void undo();
            }}
          />
        </Sheet>
      )}
      {dialog}
    </Section>
  );
}
