import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSignOutIfSafeMutation } from '../../../api/hooks/account';
import { Row } from '../../../components/controls/Row';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { strings } from '../../../shared/strings';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

const words = strings.account;

/** The two ways out of an account. Once either succeeds, all screens start anew. */
export function LeaveSection(): ReactNode {
  const [signOut, signingOut] = useSignOutIfSafeMutation();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Section title={strings.settings.device} about={words.aboutLeaving}>
      <View>
        <Row label={words.signOut} glyph={LogOut} onPress={() => signOut()} />
        <Row danger label={words.delete} glyph={Trash} onPress={() => setIsDeleting(true)} />
      </View>
      <Notice message={signingOut.error?.message} />
      {(signingOut.isLoading || signingOut.data === false) && (
        <SignOutSheet
          isChecking={signingOut.isLoading}
          onCheck={() => signOut()}
          onClose={signingOut.reset}
        />
      )}
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Section>
  );
}
