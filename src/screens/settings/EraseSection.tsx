import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useEraseMutation } from '../../api/hooks/backup';
import { Row } from '../../components/controls/Row';
import { useToast } from '../../components/feedback/Toast';
import { Section } from '../../components/layout/Section';
import { strings } from '../../shared/strings';
import { EraseSheet } from './EraseSheet';

const words = strings.settings;

/** For a journal without an account. */
export function EraseSection(): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const [eraseJournal, { error, isLoading, reset }] = useEraseMutation();
  const toast = useToast();

  async function erase(): Promise<void> {
    if (!(await eraseJournal()).error) toast(words.erased);
  }

  function close(): void {
    setIsAsking(false);
    reset();
  }

  return (
    <Section title={words.device}>
      <Row danger label={words.erase} glyph={Trash} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <EraseSheet
          title={words.erase}
          message={words.eraseMessage}
          problem={error?.message}
          isErasing={isLoading}
          onErase={erase}
          onClose={close}
        />
      )}
    </Section>
  );
}
