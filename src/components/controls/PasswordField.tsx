import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Input } from './Field';
import { Notice } from '../feedback/Notice';
import { Text } from '../Text';
import { MIN_PASSWORD_LENGTH } from '../../models/protocol/account';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { AS_TYPED } from './typing';

interface Props extends ComponentProps<typeof Input> {
  /** It is being chosen, so a password manager may offer one. */
  isNew: boolean;
  error?: string;
}

export function PasswordField({ isNew, error, ...props }: Props): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="small" tone="pencil">
        {props.label}
      </Text>
      <View>
        <Input
          secureTextEntry={!isShown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          {...AS_TYPED}
          enterKeyHint="go"
          placeholder={isNew ? strings.account.passwordHint(MIN_PASSWORD_LENGTH) : undefined}
          style={styles.input}
          {...props}
        />
        <IconButton
          label={isShown ? strings.account.conceal : strings.account.reveal}
          glyph={isShown ? EyeOff : Eye}
          onPress={() => setIsShown(!isShown)}
          style={styles.reveal}
        />
      </View>
      <Notice message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { paddingEnd: TOUCH_TARGET },
  reveal: { position: 'absolute', top: 0, bottom: 0, end: 0 },
});
