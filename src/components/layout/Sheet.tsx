import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../shared/strings';
import { COLUMN_WIDTH, RADIUS, space } from '../../shared/theme';
import { Button } from '../controls/Button';
import { KeyboardArea } from './KeyboardArea';
import { Text } from '../Text';
import { themedStyles } from '../theme';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  closeLabel?: string;
  /** Keeps a stray tap outside from closing the sheet, for when that would lose typed text. */
  holdsInput?: boolean;
  /** Without it, the sheet cannot be closed. */
  onClose?(): void;
}

/** A dialog at the bottom of the screen, open for as long as it is rendered. */
export function Sheet({
  title,
  message,
  closeLabel = strings.cancel,
  holdsInput,
  onClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const close = (): void => onClose?.();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <View style={[styles.scrim, { paddingTop: top }]}>
        <KeyboardArea>
          <View
            style={styles.outside}
            onStartShouldSetResponder={() => !holdsInput}
            onResponderRelease={close}
          />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.sheet}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.m }]}
          >
            <Text variant="title" level={2}>
              {title}
            </Text>
            {message && <Text tone="pencil">{message}</Text>}
            {children}
            {onClose && <Button kind="quiet" label={closeLabel} onPress={close} />}
          </ScrollView>
        </KeyboardArea>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: space.xl },
  sheet: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopStartRadius: 2 * RADIUS,
    borderTopEndRadius: 2 * RADIUS,
    backgroundColor: colors.surface,
  },
  content: { gap: space.m, padding: space.l },
}));
