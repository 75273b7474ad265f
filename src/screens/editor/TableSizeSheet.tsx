import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { Sheet } from '../../components/layout/Sheet';
import { Text } from '../../components/Text';
import { MAX_TABLE_SIZE } from '../../models/limits';
import { strings } from '../../shared/strings';
import { TOUCH_TARGET } from '../../shared/theme';

interface StepperProps {
  names: { label: string; fewer: string; more: string };
  value: number;
  onChange(value: number): void;
}

const Stepper = ({ names, value, onChange }: StepperProps): ReactNode => (
  <View role="group" aria-label={names.label} style={styles.stepper}>
    <Text variant="label" style={styles.name}>
      {names.label}
    </Text>
    <IconButton
      label={names.fewer}
      glyph={Minus}
      disabled={value === 1}
      onPress={() => onChange(value - 1)}
    />
    <Text variant="heading" centered aria-live="polite" style={styles.value}>
      {value}
    </Text>
    <IconButton
      label={names.more}
      glyph={Plus}
      disabled={value === MAX_TABLE_SIZE}
      onPress={() => onChange(value + 1)}
    />
  </View>
);

interface Props {
  onInsert(rows: number, columns: number): void;
  onClose(): void;
}

export function TableSizeSheet({ onInsert, onClose }: Props): ReactNode {
  const [rows, setRows] = useState(3);
  const [columns, setColumns] = useState(3);
  return (
    <Sheet
      title={strings.editor.tableSize}
      message={strings.editor.tableLimit(MAX_TABLE_SIZE)}
      onClose={onClose}
    >
      <Stepper names={strings.editor.rows} value={rows} onChange={setRows} />
      <Stepper names={strings.editor.columns} value={columns} onChange={setColumns} />
      <Button
        label={strings.editor.insertTable}
        onPress={() => {
          onClose();
          // Once React has taken the sheet away, as it holds the focus, and before any key.
          queueMicrotask(() => onInsert(rows, columns));
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  value: { minWidth: TOUCH_TARGET },
});
