import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StoredNotion } from '../../../api/hooks/journal';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme';
import { hasLaterFormat } from '../../../models/body/format';
import { strings } from '../../../shared/strings';
import { RADIUS, space } from '../../../shared/theme';

interface RemarkProps {
  text: string;
  action?: { label: string; onPress(): void };
}

function Remark({ text, action }: RemarkProps): ReactNode {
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

interface Props {
  notion: StoredNotion;
  onOpen(id: string): void;
  onEdit(): void;
}

/** What there is to know about a notion, and where each thing leads. */
export function Remarks({ notion, onOpen, onEdit }: Props): ReactNode {
  const { notions } = strings;
  const leadTo = (id: string | null, label: string): RemarkProps['action'] =>
    id ? { label, onPress: () => onOpen(id) } : undefined;
  return (
    <>
      {notion.syncState === 'conflict' && (
        <Remark text={notions.conflictCopy} action={leadTo(notion.copyOf, notions.openOriginal)} />
      )}
      {notion.copyId && (
        <Remark text={notions.hasCopy} action={leadTo(notion.copyId, notions.openCopy)} />
      )}
      {notion.hasDraft && (
        <Remark
          text={notions.draftWaiting}
          action={{ label: notions.openDraft, onPress: onEdit }}
        />
      )}
      {hasLaterFormat(notion) && <Remark text={notions.newerBody} />}
    </>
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
