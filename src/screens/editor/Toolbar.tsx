import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import Sigma from 'lucide-react-native/icons/sigma';
import Table from 'lucide-react-native/icons/table';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { keepsFocus } from '../../components/accessibility';
import { Button, IconButton } from '../../components/controls/Button';
import type { Glyph } from '../../components/Icon';
import {
  FORMATS,
  TABLE_EDITS,
  type Command,
  type Cursor,
  type Format,
} from '../../components/RichText/protocol';
import { themedStyles } from '../../components/theme';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { TableSizeSheet } from './TableSizeSheet';

const GLYPHS: Record<Format, Glyph> = {
  heading1: Heading1,
  heading2: Heading2,
  bold: Bold,
  italic: Italic,
  bulletList: List,
  orderedList: ListOrdered,
  blockquote: Quote,
};

function Strip({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={label} {...keepsFocus} style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.tools}
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface Props {
  cursor: Cursor;
  send(command: Command): void;
}

export function Toolbar({ cursor, send }: Props): ReactNode {
  const [sizingTable, setSizingTable] = useState(false);
  return (
    <>
      {cursor.inTable && (
        <Strip label={strings.editor.table}>
          {TABLE_EDITS.map(edit => (
            <Button
              key={edit}
              kind="quiet"
              label={strings.editor.tableEdits[edit]}
              onPress={() => send({ type: 'editTable', edit })}
            />
          ))}
        </Strip>
      )}
      <Strip label={strings.editor.toolbar}>
        {FORMATS.map(format => (
          <IconButton
            key={format}
            label={strings.editor.formats[format]}
            glyph={GLYPHS[format]}
            choice={{ role: 'toggle', chosen: cursor.formats.includes(format) }}
            onPress={() => send({ type: 'format', format })}
          />
        ))}
        <IconButton
          label={strings.editor.table}
          glyph={Table}
          disabled={cursor.inTable}
          onPress={() => setSizingTable(true)}
        />
        <IconButton
          label={strings.editor.math}
          glyph={Sigma}
          onPress={() => send({ type: 'openFormula' })}
        />
      </Strip>
      {sizingTable && (
        <TableSizeSheet
          onClose={() => setSizingTable(false)}
          onInsert={(rows, columns) => send({ type: 'insertTable', rows, columns })}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  tools: { flexGrow: 1, justifyContent: 'space-around', paddingVertical: space.xs },
}));
