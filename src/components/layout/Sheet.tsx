import X from 'lucide-react-native/icons/x';
import type { ComponentRef, PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../shared/strings';
import { COLUMN_WIDTH, RADIUS, space } from '../../shared/theme';
import { Button, IconButton } from '../controls/Button';
import { useTapGuard } from '../controls/tapGuard/useTapGuard';
import { KeyboardArea } from './KeyboardArea';
import { SheetLayer } from './SheetLayer';
import { Text } from '../Text';
import { themedStyles } from '../theme';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  closeLabel?: string;
  /** For a menu or a long list: the way out is beside the title, not below the content. */
  closesAtTop?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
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
  closesAtTop,
  scrollRef,
  holdsInput,
  onClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const close = (): void => onClose?.();
  const outside = useTapGuard(null, close);
  return (
    <SheetLayer label={title} onRequestClose={close}>
      <View style={[styles.scrim, { paddingTop: top }]}>
        <KeyboardArea>
          <View
            style={styles.outside}
            onStartShouldSetResponder={() => !holdsInput}
            onResponderRelease={outside.onPress}
          />
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.sheet}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.m }]}
          >
            <View style={styles.header}>
              <Text variant="title" level={2} style={styles.title}>
                {title}
              </Text>
              {onClose && closesAtTop && (
                <IconButton label={closeLabel} glyph={X} onPress={close} />
              )}
            </View>
            {message && (
              // A browser gives it the first focus, so that a second Enter confirms nothing.
              <View tabIndex={0}>
                <Text tone="pencil">{message}</Text>
              </View>
            )}
            {children}
            {onClose && !closesAtTop && <Button kind="quiet" label={closeLabel} onPress={close} />}
          </ScrollView>
        </KeyboardArea>
      </View>
    </SheetLayer>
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
    // Android's ScrollView ignores the start and end radii.
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  title: { flex: 1 },
  content: { gap: space.m, padding: space.l },
}));
