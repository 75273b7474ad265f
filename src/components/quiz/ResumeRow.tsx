import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { Quiz } from '../../models/quiz';
import { strings } from '../../shared/strings';
import { Row } from '../controls/Row';
import { Text } from '../Text';

interface Props {
  quiz: Quiz;
  onResume(id: string): void;
}

export function ResumeRow({ quiz, onResume }: Props): ReactNode {
  const { resume } = strings.quiz;
  const left = strings.quiz.left(quiz.notAsked);
  return (
    <Row
      label={resume}
      aria-label={`${resume}, ${left}`}
      glyph={Play}
      onPress={() => onResume(quiz.id)}
    >
      <Text variant="small" tone="pencil">
        {left}
      </Text>
    </Row>
  );
}
