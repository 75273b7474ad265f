import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../shared/theme';
import { themedStyles } from '../theme';

/** What stands above a body. It scrolls by itself, so that a long title cannot crowd that out. */
export function BodyHeader({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.header}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  content: { paddingHorizontal: space.l, paddingVertical: space.xs },
}));
