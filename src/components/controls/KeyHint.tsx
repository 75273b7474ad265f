import type { ReactNode } from 'react';
import { Text } from '../Text';
import { hasKeyboard } from './keys';

/** Names a screen's keys at its foot, where there is a keyboard. */
export const KeyHint = ({ children }: { children: string }): ReactNode =>
  hasKeyboard() && (
    <Text variant="fixed" tone="pencil" centered>
      {children}
    </Text>
  );
