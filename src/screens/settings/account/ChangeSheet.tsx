import { useFormik } from 'formik';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import type { TextInput } from 'react-native';
import type { Change } from '../../../api/hooks/account';
import { Button } from '../../../components/controls/Button';
import type { Field } from '../../../components/controls/Field';
import { PasswordField } from '../../../components/controls/PasswordField';
import { KEEPS_KEYBOARD } from '../../../components/controls/typing';
import { Notice } from '../../../components/feedback/Notice';
import { useToast } from '../../../components/feedback/Toast';
import { Sheet } from '../../../components/layout/Sheet';
import { passwordProblem } from '../../../models/protocol/account';
import type { Failure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';

const words = strings.profile;

type Problems = Partial<Record<keyof Change | 'form', string>>;

/** Puts a failure beside the field that it is about. */
function placed({ kind, message }: Failure): Problems {
  if (kind === 'wrongCredentials') return { password: words.wrongPassword };
  if (kind === 'emailTaken') return { to: words.emailTaken };
  return { form: kind === 'offline' ? words.connectToChange : message };
}

interface Props {
  title: string;
  message: string;
  saveLabel: string;
  doneMessage: string;
  problemOf(value: string): string | undefined;
  save(change: Change): Promise<{ error?: unknown }>;
  /** The field of the new value. */
  children(props: Omit<ComponentProps<typeof Field>, 'label'>): ReactNode;
  onClose(): void;
}

/** Changes one thing of the account, for someone who knows its password. */
export function ChangeSheet(props: Props): ReactNode {
  const { title, message, saveLabel, doneMessage, problemOf, save, children, onClose } = props;
  const toast = useToast();
  const first = useRef<ComponentRef<typeof TextInput>>(null);
  const next = useRef<ComponentRef<typeof TextInput>>(null);
  const form = useFormik<Change>({
    initialValues: { password: '', to: '' },
    validate(values) {
      const [password, to] = [passwordProblem(values.password), problemOf(values.to)];
      return { ...(password && { password }), ...(to && { to }) };
    },
    async onSubmit(change, { setStatus }) {
      setStatus(undefined);
      const { error } = await save(change);
      if (error) return setStatus(placed(error as Failure));
      toast(doneMessage);
      onClose();
    },
  });
  const problems: Problems = form.status ?? (form.submitCount > 0 ? form.errors : {});
  const submit = (): void => void (form.isSubmitting || form.submitForm());

  // Save loses the focus while it is disabled, so a refusal hands it to the field at fault.
  const goToProblem = useEffectEvent(() =>
    (problems.password ? first : problems.to ? next : undefined)?.current?.focus(),
  );
  useEffect(() => {
    if (!form.isSubmitting) goToProblem();
  }, [form.isSubmitting, form.submitCount]);

  const bind = (name: keyof Change): Parameters<typeof children>[0] => ({
    ...KEEPS_KEYBOARD,
    value: form.values[name],
    error: problems[name],
    onChangeText(text) {
      form.setStatus(undefined);
      void form.setFieldValue(name, text);
    },
  });

  return (
    <Sheet
      title={title}
      message={message}
      holdsInput={form.dirty}
      onClose={form.isSubmitting ? undefined : onClose}
    >
      <PasswordField
        {...bind('password')}
        ref={first}
        autoFocus
        isNew={false}
        label={words.currentPassword}
        enterKeyHint="next"
        onSubmitEditing={() => next.current?.focus()}
      />
      {children({ ...bind('to'), ref: next, enterKeyHint: 'go', onSubmitEditing: submit })}
      <Notice message={problems.form} />
      <Button
        label={form.isSubmitting ? strings.account.saving : saveLabel}
        disabled={form.isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
