import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { Quiz } from '../../models/quiz';
import { strings } from '../../shared/strings';
import { Row } from '../controls/Row';

interface Props {
  quiz: Quiz;
  onResume(id: string): void;
}

export function ResumeRow({ quiz, onResume }: Props): ReactNode {
  return (
    <Row
      label={strings.quiz.resume}
      detail={strings.quiz.left(quiz.notAsked)}
      glyph={Play}
      onPress={() => onResume(quiz.id)}
    />
  );
}
