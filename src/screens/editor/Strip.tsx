import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { keepsFocus } from '../../components/accessibility';
import { Icon } from '../../components/Icon';
import { themedStyles } from '../../components/theme';
import { space } from '../../shared/theme';

interface Props extends PropsWithChildren {
  label: string;
  /** These two stay in view, on either side of what scrolls. */
  start?: ReactNode;
  end?: ReactNode;
}

/** A row of tools that leave the cursor where it is. It scrolls, and shows when there is more. */
export function Strip({ label, start, end, children }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);

  return (
    <View role="toolbar" aria-label={label} {...keepsFocus} style={styles.strip}>
      {start}
      <View style={styles.scroller}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          scrollEventThrottle={50}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
          onScroll={({ nativeEvent }) => setOffset(Math.abs(nativeEvent.contentOffset.x))}
          contentContainerStyle={styles.tools}
        >
          {children}
        </ScrollView>
        {contentWidth - width - offset > space.xs && (
          <View style={styles.more}>
            <Icon glyph={ChevronRight} size={14} tone="pencil" />
          </View>
        )}
      </View>
      {end}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  scroller: { flex: 1 },
  tools: { flexGrow: 1, justifyContent: 'space-around', paddingVertical: space.xs },
  more: {
    position: 'absolute',
    top: space.s,
    bottom: space.s,
    end: 0,
    // Narrower than its icon's box, so that it clears the last tool on a phone of 390 points.
    width: 11,
    alignItems: 'center',
    justifyContent: 'center',
    borderEndWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
