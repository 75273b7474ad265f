import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { keepsFocus } from '../../components/accessibility';
import { Button } from '../../components/controls/Button';
import { canUndo, type Quiz } from '../../models/quiz';
import { strings } from '../../shared/strings';

/** A click leaves the focus where it was, or the next Space would press it again. */
export const UndoButton = ({ quiz, onUndo }: { quiz: Quiz; onUndo(): void }): ReactNode => (
  <Button
    once
    kind="quiet"
    label={strings.quiz.undo}
    glyph={Undo2}
    disabled={!canUndo(quiz)}
    onPress={onUndo}
    {...keepsFocus}
  />
);
