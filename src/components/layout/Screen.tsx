import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { IconButton } from '../controls/Button';
import type { Glyph } from '../Icon';
import { KeyboardArea } from './KeyboardArea';
import { Text } from '../Text';
import { themedStyles } from '../theme';

interface Props extends PropsWithChildren {
  title: string;
  /** A pushed screen has a way back. Without one it is a tab, and the tab bar is below it. */
  back?: { onPress(): void; label?: string; glyph?: Glyph };
  actions?: ReactNode;
  scrolls?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Lies over the content, and comes before it for keyboards and screen readers. */
  floating?: ReactNode;
}

/** The frame of every screen: safe areas, the header, the keyboard and scrolling. */
export function Screen({
  title,
  back,
  actions,
  scrolls,
  footer,
  floating,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingBottom: back ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View role="main" style={[styles.screen, insets]}>
      <View style={[styles.header, !back && styles.tabHeader]}>
        {back && <IconButton label={strings.back} glyph={ChevronLeft} {...back} />}
        <Text
          variant={back ? 'heading' : 'display'}
          level={1}
          style={back ? styles.title : styles.tabTitle}
        >
          {title}
        </Text>
        <View style={[styles.actions, back && styles.pushedActions]}>{actions}</View>
      </View>
      <KeyboardArea>
        <View style={styles.fill}>
          {floating}
          {scrolls ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardArea>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    padding: space.s,
    paddingEnd: space.m,
  },
  tabHeader: { paddingStart: space.l, paddingTop: space.l },
  title: { flexGrow: 1, flexBasis: '35%' },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', gap: space.xs },
  pushedActions: { marginStart: 'auto' },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.l, padding: space.l, paddingTop: space.s },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
}));
