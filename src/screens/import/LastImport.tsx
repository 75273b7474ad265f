import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useLastImportQuery } from '../../api/hooks/import';
import { Row } from '../../components/controls/Row';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { dayLabels } from '../../shared/dayLabels';
import { strings } from '../../shared/strings';
import { useUndo } from './useUndo';

const words = strings.importing;

/** Offers to undo the last import, also days later. */
export function LastImport(): ReactNode {
  const { data: last } = useLastImportQuery();
  const { undo, dialog, problem } = useUndo({ alwaysAsks: true });
  if (!last) return dialog;

  const about = words.aboutLast(last.notions, last.answers, dayLabels.date(last.day));
  return (
    <Section title={words.last} about={about}>
      <Row danger label={words.undoLast} glyph={Undo} onPress={undo} />
      <Notice message={problem} />
      {dialog}
    </Section>
  );
}
