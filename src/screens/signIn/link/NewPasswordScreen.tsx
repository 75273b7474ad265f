import { useFormik } from 'formik';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useConfirmResetMutation, useIsOpenElsewhereQuery } from '../../../api/hooks/account';
import { Button } from '../../../components/controls/Button';
import { PasswordField } from '../../../components/controls/PasswordField';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/Text';
import { newPasswordProblem } from '../../../models/protocol/account';
import type { Failure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';
import { FirstSignIn } from './FirstSignIn';

const words = strings.account;

interface Props {
  server: string;
  token: string;
  /** The account was made by whoever runs the server, and has had no password. */
  isFirst: boolean;
  onSignIn(): void;
  onOpenApp(): void;
  onAskAgain(): void;
}

/** Where a link to choose a password leads. It offers no way into an app that another tab holds. */
export function NewPasswordScreen({ server, token, isFirst, ...ways }: Props): ReactNode {
  const [confirm, { data, error, originalArgs }] = useConfirmResetMutation();
  const { data: isElsewhere } = useIsOpenElsewhereQuery();
  const failure = error as Failure | undefined;
  const isSpent = failure?.kind === 'resetLinkInvalid';
  const form = useFormik({
    initialValues: { password: '' },
    validate({ password }) {
      const problem = newPasswordProblem(password);
      return problem ? { password: problem } : {};
    },
    onSubmit: ({ password }) => confirm({ server, token, password }),
  });
  const submit = (): void => void (form.isSubmitting || form.submitForm());

  function problemOf({ kind, message }: Failure): string {
    if (kind === 'offline') return words.connectToSave;
    return isSpent && isFirst ? words.firstLinkInvalid : message;
  }

  const done = (email: string, password: string): ReactNode => (
    <EmptyState
      glyph={CircleCheck}
      title={isFirst ? words.accountReady : words.passwordChanged}
      hint={isFirst ? words.aboutReady(email, server) : words.aboutChanged(email)}
    >
      <Notice kind="info" message={isElsewhere ? words.signInElsewhere : undefined} />
      {isElsewhere === false &&
        (isFirst ? (
          <FirstSignIn credentials={{ server, email, password }} onOpenApp={ways.onOpenApp} />
        ) : (
          <Button label={words.signIn} onPress={ways.onSignIn} />
        ))}
    </EmptyState>
  );

  return (
    <Screen scrolls title={isFirst ? strings.appName : words.reset}>
      {data && originalArgs ? (
        done(data.email, originalArgs.password)
      ) : (
        <>
          {isFirst && <Text tone="pencil">{words.aboutFirstPassword}</Text>}
          <PasswordField
            isNew
            autoFocus
            label={words.newPassword}
            value={form.values.password}
            error={form.submitCount > 0 ? form.errors.password : undefined}
            onChangeText={form.handleChange('password')}
            onSubmitEditing={submit}
          />
          <Notice message={failure && problemOf(failure)} />
          {!isSpent ? (
            <Button
              label={form.isSubmitting ? words.saving : words.savePassword}
              disabled={form.isSubmitting}
              onPress={submit}
            />
          ) : isElsewhere ? (
            <Notice kind="info" message={isFirst ? words.signInElsewhere : words.askElsewhere} />
          ) : (
            isElsewhere === false && (
              <Button
                label={isFirst ? words.signIn : words.anotherLink}
                onPress={isFirst ? ways.onSignIn : ways.onAskAgain}
              />
            )
          )}
        </>
      )}
    </Screen>
  );
}
