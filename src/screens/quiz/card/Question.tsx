import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useKeys } from '../../../components/controls/keys';
import { cardKey } from '../../../models/cards/parts';
import { rightAnswers } from '../../../models/cards/rightAnswers';
import { sidesOf, wholeTitleOn } from '../../../models/cards/sides';
import { compareTyped, fittingResult } from '../../../models/cards/typedAnswer';
import type { Category } from '../../../models/category';
import type { AnswerResult } from '../../../models/quiz';
import type { Notion } from '../../../models/records';
import { strings } from '../../../shared/strings';
import { Answers } from './Answers';
import { CardTools } from './CardTools';
import { CardVoice } from './CardVoice';
import { Flashcard } from './Flashcard';
import { AnswerField, Differences } from './TypedAnswer';
import { useCardFiles } from './useCardFiles';
import { useCardSounds } from './useCardSounds';

interface Props extends PropsWithChildren {
  notion: Pick<Notion, 'id' | 'title' | 'bodyHtml'>;
  part: string;
  category: Category | undefined;
  followingFiles: string[];
  onAnswer(result: AnswerResult): void;
  onSkip(): void;
  onEdit(): void;
  onStop(): void;
}

const untouched = (key: string): { key: string; typed: string; revealed: boolean } => ({
  key,
  typed: '',
  revealed: false,
});

/** One card, from its front to its answer. Children stand between it and the buttons. */
export function Question({
  notion,
  part,
  category,
  followingFiles,
  onAnswer,
  onSkip,
  children,
  ...tools
}: Props): ReactNode {
  const { title, bodyHtml } = notion;
  const sides = useMemo(() => sidesOf({ title, bodyHtml }, part), [title, bodyHtml, part]);
  const answers = category?.typesAnswer ? rightAnswers(notion, sides) : [];

  // Every card comes up on its front, also one that Undo brings back.
  const key = cardKey({ notionId: notion.id, part });
  const [attempt, setAttempt] = useState(untouched(key));
  if (attempt.key !== key) setAttempt(untouched(key));
  const { typed, revealed } = attempt;
  const reveal = (): void => setAttempt(now => ({ ...now, revealed: true }));

  const { files, ahead, lacksFile } = useCardFiles(sides, followingFiles);
  const answer = (result: AnswerResult): void =>
    void (revealed && (result === 'forgot' && lacksFile ? onSkip() : onAnswer(result)));
  const { plays, hasSounds, replay } = useCardSounds(key, sides, revealed);
  const hasVoice = hasSounds || Boolean(category?.language);

  const isTyping = answers.length > 0 && !revealed;
  const comparison = revealed ? compareTyped(typed, answers) : undefined;
  const fitting = comparison && fittingResult(comparison);
  useKeys(
    useIsFocused()
      ? {
          ' ': reveal,
          1: () => answer('forgot'),
          2: () => answer('knew'),
          enter: fitting && (() => answer(fitting)),
          s: lacksFile ? onSkip : undefined,
        }
      : {},
  );
  const keys =
    (fitting ? strings.cards.keysAfterTyping(strings.quiz[fitting]) : strings.quiz.keys) +
    (hasVoice ? strings.cards.keyToListen : '') +
    (lacksFile ? strings.pictures.keyToSkip : '');

  return (
    <>
      <Flashcard
        sides={sides}
        category={category}
        revealed={revealed}
        files={files}
        ahead={ahead}
        plays={plays}
        onReveal={reveal}
      >
        <CardTools {...tools}>
          {hasVoice && (
            <CardVoice
              cardKey={key}
              title={wholeTitleOn(revealed ? sides.back : sides.front)}
              language={category?.language}
              onReplay={replay}
            />
          )}
        </CardTools>
      </Flashcard>
      {isTyping && (
        <AnswerField
          key={key}
          onChangeText={text => setAttempt(now => ({ ...now, typed: text }))}
          onSubmitEditing={reveal}
        />
      )}
      {comparison && <Differences {...comparison} />}
      {children}
      <Answers
        revealed={revealed}
        fitting={fitting}
        keys={isTyping ? strings.cards.keysToType : keys}
        onReveal={reveal}
        onAnswer={answer}
        onSkip={lacksFile ? onSkip : undefined}
      />
    </>
  );
}
