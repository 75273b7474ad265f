import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactNode } from 'react';
import { useChangeEmailMutation, useChangePasswordMutation } from '../../../api/hooks/account';
import { Field } from '../../../components/controls/Field';
import { PasswordField } from '../../../components/controls/PasswordField';
import { Row } from '../../../components/controls/Row';
import { AS_TYPED } from '../../../components/controls/typing';
import { emailProblem, newPasswordProblem } from '../../../models/protocol/account';
import { strings } from '../../../shared/strings';
import { ChangeSheet } from './ChangeSheet';
import { DevicesSheet } from './DevicesSheet';

const words = strings.profile;

function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const [changePassword] = useChangePasswordMutation();
  return (
    <ChangeSheet
      title={words.changePassword}
      message={words.aboutChangePassword}
      saveLabel={strings.account.savePassword}
      doneMessage={strings.account.passwordChanged}
      problemOf={newPasswordProblem}
      save={changePassword}
      onClose={onClose}
    >
      {field => <PasswordField {...field} isNew label={strings.account.newPassword} />}
    </ChangeSheet>
  );
}

function EmailSheet({ email, onClose }: { email: string; onClose(): void }): ReactNode {
  const [changeEmail] = useChangeEmailMutation();
  return (
    <ChangeSheet
      title={words.changeEmail}
      message={words.aboutChangeEmail(email)}
      saveLabel={words.saveEmail}
      doneMessage={words.emailChanged}
      problemOf={emailProblem}
      save={changeEmail}
      onClose={onClose}
    >
      {field => (
        <Field
          {...field}
          {...AS_TYPED}
          label={words.newEmail}
          inputMode="email"
          autoComplete="email"
        />
      )}
    </ChangeSheet>
  );
}

export function ProfileRows({ email }: { email: string }): ReactNode {
  const [sheet, setSheet] = useState<'password' | 'email' | 'devices'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <Row label={words.changePassword} glyph={KeyRound} onPress={() => setSheet('password')} />
      <Row label={words.changeEmail} glyph={Mail} onPress={() => setSheet('email')} />
      <Row label={words.devices} glyph={MonitorSmartphone} onPress={() => setSheet('devices')} />
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'email' && <EmailSheet email={email} onClose={close} />}
      {sheet === 'devices' && <DevicesSheet onClose={close} />}
    </>
  );
}
