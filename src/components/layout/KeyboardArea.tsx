import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export const KeyboardRoot = ({ children }: PropsWithChildren): ReactNode => (
  <KeyboardProvider>{children}</KeyboardProvider>
);

/** Fills its parent, and shrinks to stay above the keyboard. */
export const KeyboardArea = ({ children }: PropsWithChildren): ReactNode => (
  <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.area}>
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({ area: { flex: 1 } });
