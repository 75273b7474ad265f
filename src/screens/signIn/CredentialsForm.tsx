import { useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ownServer } from '../../api/hooks/account';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { PasswordField } from '../../components/controls/PasswordField';
import { AS_TYPED, KEEPS_KEYBOARD } from '../../components/controls/typing';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/Text';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { useCredentialsForm, type Mode } from './useCredentialsForm';

const words = strings.account;

const ACTIONS: Record<Mode, { label: string; busy: string }> = {
  signIn: { label: words.signIn, busy: words.signingIn },
  create: { label: words.create, busy: words.creating },
  reset: { label: words.sendLink, busy: words.sendingLink },
};

type Props = Parameters<typeof useCredentialsForm>[0] & {
  /** The server is known to make no accounts for those who ask. */
  isClosed: boolean;
  onMode(mode: Mode): void;
};

export function CredentialsForm({ isClosed, onMode, ...options }: Props): ReactNode {
  const { mode } = options;
  const { values, problems, delivery, isSubmitting, change, submit } = useCredentialsForm(options);
  const email = useRef<ComponentRef<typeof TextInput>>(null);
  const password = useRef<ComponentRef<typeof TextInput>>(null);
  const link = (label: string, to: Mode): ReactNode => (
    <Button kind="quiet" label={label} disabled={isSubmitting} onPress={() => onMode(to)} />
  );

  return (
    <View role="form" style={styles.form}>
      {!ownServer && (
        <Field
          {...AS_TYPED}
          {...KEEPS_KEYBOARD}
          label={words.server}
          placeholder={words.serverExample}
          inputMode="url"
          enterKeyHint="next"
          value={values.server}
          error={problems.server}
          onChangeText={change('server')}
          onSubmitEditing={() => email.current?.focus()}
        />
      )}
      <Field
        {...AS_TYPED}
        {...KEEPS_KEYBOARD}
        ref={email}
        label={words.email}
        inputMode="email"
        autoComplete="username"
        enterKeyHint={mode === 'reset' ? 'send' : 'next'}
        value={values.email}
        error={problems.email}
        onChangeText={change('email')}
        onSubmitEditing={mode === 'reset' ? submit : () => password.current?.focus()}
      />
      {mode !== 'reset' && (
        <PasswordField
          {...KEEPS_KEYBOARD}
          ref={password}
          label={words.password}
          isNew={mode === 'create'}
          value={values.password}
          error={problems.password}
          onChangeText={change('password')}
          onSubmitEditing={submit}
        />
      )}
      <Notice message={problems.form} />
      <Notice
        message={delivery && words.delivery[delivery]}
        kind={delivery === 'notSetUp' ? 'problem' : 'info'}
      />
      <Button
        label={ACTIONS[mode][isSubmitting ? 'busy' : 'label']}
        disabled={isSubmitting}
        onPress={submit}
      />
      <View style={styles.links}>
        {mode === 'signIn'
          ? !isClosed && link(words.newHere, 'create')
          : link(mode === 'create' ? words.haveAccount : words.remembered, 'signIn')}
        {mode !== 'reset' && link(words.forgot, 'reset')}
      </View>
      {isClosed && mode !== 'reset' && (
        <Text variant="small" tone="pencil">
          {words.signUpClosed}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.m },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.m,
  },
});
