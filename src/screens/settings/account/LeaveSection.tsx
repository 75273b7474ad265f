import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDeleteAccountMutation, useSignOutIfSafeMutation } from '../../../api/hooks/account';
import { Row } from '../../../components/controls/Row';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import type { Failure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';
import { EraseSheet } from '../EraseSheet';
import { SignOutSheet } from './SignOutSheet';

const words = strings.account;

/** The two ways out of an account. Once either succeeds, all screens start anew. */
export function LeaveSection(): ReactNode {
  const [signOut, signingOut] = useSignOutIfSafeMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function erase(): Promise<string | undefined> {
    const failure = (await deleteAccount()).error as Failure | undefined;
    return failure?.kind === 'offline' ? words.connectToDelete : failure?.message;
  }

  return (
    <Section title={strings.settings.device} about={words.aboutLeaving}>
      <View>
        <Row label={words.signOut} glyph={LogOut} onPress={() => signOut()} />
        <Row danger label={words.delete} glyph={Trash} onPress={() => setIsDeleting(true)} />
      </View>
      <Notice message={signingOut.error?.message} />
      {(signingOut.isLoading || signingOut.data) && (
        <SignOutSheet unsent={signingOut.data} onClose={signingOut.reset} />
      )}
      {isDeleting && (
        <EraseSheet
          title={words.delete}
          message={words.aboutDelete}
          erase={erase}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Section>
  );
}
