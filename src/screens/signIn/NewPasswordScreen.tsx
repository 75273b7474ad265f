import { useFormik } from 'formik';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useConfirmResetMutation } from '../../api/hooks/account';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { newPasswordProblem } from '../../models/protocol/account';
import type { Failure } from '../../shared/failure';
import { strings } from '../../shared/strings';
import { PasswordField } from './PasswordField';

const words = strings.account;

interface Props {
  server: string;
  token: string;
  onSignIn(): void;
  onAskAgain(): void;
}

/** Where a reset link leads. */
export function NewPasswordScreen({ server, token, onSignIn, onAskAgain }: Props): ReactNode {
  const [confirm, { data, error }] = useConfirmResetMutation();
  const failure = error as Failure | undefined;
  const form = useFormik({
    initialValues: { password: '' },
    validate({ password }) {
      const problem = newPasswordProblem(password);
      return problem ? { password: problem } : {};
    },
    onSubmit: ({ password }) => confirm({ server, token, password }),
  });
  const submit = (): void => void (form.isSubmitting || form.submitForm());

  return (
    <Screen scrolls title={words.reset}>
      {data ? (
        <EmptyState
          glyph={CircleCheck}
          title={words.passwordChanged}
          hint={words.aboutChanged(data.email)}
        >
          <Button label={words.signIn} onPress={onSignIn} />
        </EmptyState>
      ) : (
        <>
          <PasswordField
            isNew
            autoFocus
            label={words.newPassword}
            value={form.values.password}
            error={form.submitCount > 0 ? form.errors.password : undefined}
            onChangeText={form.handleChange('password')}
            onSubmitEditing={submit}
          />
          <Notice message={failure?.kind === 'offline' ? words.connectToReset : failure?.message} />
          {failure?.kind === 'resetLinkInvalid' ? (
            <Button label={words.anotherLink} onPress={onAskAgain} />
          ) : (
            <Button
              label={form.isSubmitting ? words.savingPassword : words.savePassword}
              disabled={form.isSubmitting}
              onPress={submit}
            />
          )}
        </>
      )}
    </Screen>
  );
}
