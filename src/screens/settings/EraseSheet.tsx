import { useState, type ReactNode } from 'react';
import { useEraseMutation } from '../../api/endpoints/backup';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { Sheet } from '../../components/layout/Sheet';
import { useToast } from '../../components/feedback/Toast';
import { strings } from '../../shared/strings';

const words = strings.settings;

export function EraseSheet({ onClose }: { onClose(): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const [erase, { error, isLoading }] = useEraseMutation();
  const toast = useToast();

  async function eraseAndClose(): Promise<void> {
    if ((await erase()).error) return;
    onClose();
    toast(words.erased);
  }

  return (
    <Sheet
      title={words.erase}
      message={words.eraseMessage}
      onClose={isLoading ? undefined : onClose}
    >
      <Field
        label={words.eraseField}
        value={typed}
        onChangeText={setTyped}
        error={error?.message}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        kind="danger"
        label={isLoading ? words.erasing : words.eraseConfirm}
        disabled={typed.trim() !== words.eraseWord || isLoading}
        onPress={eraseAndClose}
      />
    </Sheet>
  );
}
