import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Field } from './Field';
import { MIN_PASSWORD_LENGTH } from '../../models/protocol/account';
import { strings } from '../../shared/strings';
import { TOUCH_TARGET } from '../../shared/theme';
import { AS_TYPED } from './typing';

interface Props extends ComponentProps<typeof Field> {
  /** It is being chosen, so a password manager may offer one. */
  isNew: boolean;
}

export function PasswordField({ isNew, ...props }: Props): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <Field
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...AS_TYPED}
      enterKeyHint="go"
      placeholder={isNew ? strings.account.passwordHint(MIN_PASSWORD_LENGTH) : undefined}
      style={styles.input}
      {...props}
    >
      <IconButton
        label={isShown ? strings.account.conceal : strings.account.reveal}
        glyph={isShown ? EyeOff : Eye}
        onPress={() => setIsShown(!isShown)}
        style={styles.reveal}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingEnd: TOUCH_TARGET },
  reveal: { position: 'absolute', top: 0, bottom: 0, end: 0 },
});
