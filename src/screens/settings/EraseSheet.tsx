import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { Sheet } from '../../components/layout/Sheet';
import { strings } from '../../shared/strings';

const words = strings.settings;

interface Props {
  title: string;
  message: string;
  /** Gives the cause if it fails. If it succeeds, all screens start anew. */
  erase(): Promise<string | undefined>;
  onClose(): void;
}

/** Asks for the word DELETE before something that cannot be undone. */
export function EraseSheet({ title, message, erase, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const [isErasing, setIsErasing] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function confirm(): Promise<void> {
    setProblem(undefined);
    setIsErasing(true);
    setProblem(await erase());
    setIsErasing(false);
  }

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
        onPress={confirm}
      />
    </Sheet>
  );
}
