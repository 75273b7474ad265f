import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme';
import { RADIUS, space } from '../../../shared/theme';

export interface RemarkAction {
  label: string;
  onPress(): void;
}

interface Props {
  text: string;
  action?: RemarkAction;
}

/** Something to know about a notion, and where it leads. */
export function Remark({ text, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.remark}>
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="quiet" {...action} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  remark: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: space.s,
    borderRadius: RADIUS,
    backgroundColor: colors.wash,
  },
  text: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
}));
