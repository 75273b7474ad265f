import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useDayReviewQuery } from '../../api/hooks/calendar';
import type { Imported } from '../../api/hooks/import';
import { useQuizStart } from '../../api/hooks/useQuizStart';
import { useToday } from '../../api/hooks/useToday';
import { useAnnouncement } from '../../components/accessibility';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { strings } from '../../shared/strings';
import { LeftOutList } from './LeftOutList';
import { useUndo } from './useUndo';

const words = strings.importing;

interface Props {
  imported: Imported;
  onUndone(): void;
  onBack(): void;
  onDone(): void;
  onQuiz(id: string): void;
}

export function DoneStep({ imported, onUndone, onBack, onDone, onQuiz }: Props): ReactNode {
  const { notions, answers, dueToday, leftOut } = imported;
  const { undo, dialog, problem } = useUndo({ onUndone });
  const quiz = useQuizStart(onQuiz);
  const due = useDayReviewQuery(useToday()).data?.due ?? 0;
  const title = words.imported(notions, answers);
  const history = notions > 0 && answers > 0 ? `${words.withAnswers(answers)} ` : '';
  useAnnouncement(title);

  return (
    <Screen
      scrolls
      title={words.title}
      back={{ onPress: onBack }}
      footer={
        <>
          <Notice message={quiz.problem} />
          {due > 0 && (
            <Button
              label={strings.calendar.review(due)}
              glyph={Layers}
              onPress={() => quiz.start('review')}
            />
          )}
          <Button kind={due > 0 ? 'secondary' : 'primary'} label={strings.done} onPress={onDone} />
        </>
      }
    >
      <EmptyState glyph={Check} title={title} hint={history + words.dueToday(dueToday)}>
        {notions + answers > 0 && (
          <Button kind="quiet" glyph={Undo} label={words.undo} onPress={undo} />
        )}
        <Notice message={problem} />
      </EmptyState>
      <LeftOutList heading={words.wereLeftOut} leftOut={leftOut} />
      {dialog}
    </Screen>
  );
}
