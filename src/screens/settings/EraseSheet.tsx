import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { Sheet } from '../../components/layout/Sheet';
import { strings } from '../../shared/strings';

const words = strings.settings;

interface Props {
  title: string;
  message: string;
  problem: string | undefined;
  isErasing: boolean;
  /** If it succeeds, all screens start anew. */
  onErase(): void;
  onClose(): void;
}

/** Asks for the word DELETE before something that cannot be undone. */
export function EraseSheet({
  title,
  message,
  problem,
  isErasing,
  onErase,
  onClose,
}: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <Sheet title={title} message={message} onClose={isErasing ? undefined : onClose}>
      <Field
        label={words.eraseField}
        value={typed}
        onChangeText={setTyped}
        error={problem}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        kind="danger"
        label={isErasing ? words.erasing : words.eraseConfirm}
        disabled={typed.trim() !== words.eraseWord || isErasing}
        onPress={onErase}
      />
    </Sheet>
  );
}
