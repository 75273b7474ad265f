import { useFormik } from 'formik';
import { useState } from 'react';
import {
  ownServer,
  useRequestResetMutation,
  useSignInMutation,
  type Handover,
  type Owner,
} from '../../api/hooks/account';
import {
  emailProblem,
  newPasswordProblem,
  passwordProblem,
  type ResetReply,
} from '../../models/protocol/account';
import { readServerAddress } from '../../models/protocol/serverAddress';
import type { Failure } from '../../shared/failure';
import { strings } from '../../shared/strings';

export type Mode = 'signIn' | 'create' | 'reset';

type Values = Record<'server' | 'email' | 'password', string>;
type Problems = Partial<Record<keyof Values | 'form', string>>;

interface Options {
  mode: Mode;
  owner: Owner | null;
  /** Gives the signal that ends an attempt. */
  beginAttempt(): AbortSignal;
  onSignedIn(handover: Handover | null): void;
}

interface CredentialsForm {
  values: Values;
  problems: Problems;
  /** Where the reset link went. */
  delivery?: ResetReply['delivery'];
  isSubmitting: boolean;
  change(field: keyof Values): (text: string) => void;
  submit(): void;
}

const PASSWORD_RULES = { signIn: passwordProblem, create: newPasswordProblem, reset: undefined };

const serverOf = ({ server }: Values): ReturnType<typeof readServerAddress> =>
  ownServer ? { origin: ownServer } : readServerAddress(server);

function problemsOf(values: Values, mode: Mode): Problems {
  const server = serverOf(values);
  return {
    server: 'problem' in server ? server.problem : undefined,
    email: emailProblem(values.email),
    password: PASSWORD_RULES[mode]?.(values.password),
  };
}

/** Puts a failure beside the field that it is about. */
function placed({ kind, message }: Failure, mode: Mode): Problems {
  const { connectToReset, connectToSignIn, serverUnreached } = strings.account;
  if (kind === 'emailTaken') return { email: message };
  if (kind === 'badCertificate') return { server: message };
  if (kind === 'noAccounts' && !ownServer) return { server: message };
  if (kind !== 'offline') return { form: message };
  const form = mode === 'reset' ? connectToReset : connectToSignIn;
  // A mistyped address fails in just the same way as a missing connection.
  return ownServer ? { form } : { form, server: serverUnreached };
}

/** One form for all three modes, so that what was typed stays when the mode changes. */
export function useCredentialsForm({
  mode,
  owner,
  beginAttempt,
  onSignedIn,
}: Options): CredentialsForm {
  const [signIn] = useSignInMutation();
  const [requestReset] = useRequestResetMutation();
  const [last, setLast] = useState<{ mode: Mode; failure?: Failure; reply?: ResetReply }>();

  const form = useFormik<Values>({
    initialValues: { server: owner?.server ?? '', email: owner?.email ?? '', password: '' },
    async onSubmit(values) {
      setLast({ mode });
      const address = serverOf(values);
      if ('problem' in address || Object.values(problemsOf(values, mode)).some(Boolean)) return;
      const credentials = { ...values, server: address.origin };
      if (mode === 'reset') {
        const { data, error } = await requestReset(credentials);
        return setLast({ mode, reply: data, failure: error as Failure | undefined });
      }
      const signal = beginAttempt();
      const { data = null, error } = await signIn({
        ...credentials,
        isNew: mode === 'create',
        signal,
      });
      if (signal.aborted) return;
      if (error) setLast({ mode, failure: error as Failure });
      else onSignedIn(data);
    },
  });

  const tried = last?.mode === mode ? last : undefined;
  return {
    values: form.values,
    problems: tried?.failure
      ? placed(tried.failure, mode)
      : tried
        ? problemsOf(form.values, mode)
        : {},
    delivery: tried?.reply?.delivery,
    isSubmitting: form.isSubmitting,
    change: field => text => {
      void form.setFieldValue(field, text);
      if (tried?.failure ?? tried?.reply) setLast({ mode });
    },
    submit: () => void (form.isSubmitting || form.submitForm()),
  };
}
