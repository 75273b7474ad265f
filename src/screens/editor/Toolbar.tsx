import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import Redo from 'lucide-react-native/icons/redo-2';
import Sigma from 'lucide-react-native/icons/sigma';
import Table from 'lucide-react-native/icons/table';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/controls/Button';
import type { Glyph } from '../../components/Icon';
import {
  TABLE_EDITS,
  type Command,
  type Cursor,
  type Format,
} from '../../components/RichText/protocol';
import { strings } from '../../shared/strings';
import { HideButton } from './HideButton';
import { HideOffer } from './HideOffer';
import { Strip } from './Strip';
import { TableSizeSheet } from './TableSizeSheet';

const GLYPHS: Record<Format, Glyph> = {
  heading1: Heading1,
  heading2: Heading2,
  bold: Bold,
  italic: Italic,
  bulletList: List,
  orderedList: ListOrdered,
  blockquote: Quote,
  code: Code,
};

interface Props {
  cursor: Cursor;
  send(command: Command): void;
}

export function Toolbar({ cursor, send }: Props): ReactNode {
  const [sizingTable, setSizingTable] = useState(false);
  const [offering, setOffering] = useState(false);
  const [narrowest, ...wider] = cursor.hideChoices;
  const isPlain = narrowest?.scope === 'here' && wider.length === 0;
  // The offer outlasts other reports, as that of the tap before Hide can come after it.
  if (offering && isPlain) setOffering(false);

  function run(command: Command): void {
    setOffering(false);
    send(command);
  }

  function hide(): void {
    if (isPlain) run({ type: 'hide', scope: 'here' });
    else setOffering(!offering);
  }

  const formatButton = (format: Format): ReactNode => (
    <IconButton
      label={strings.editor.formats[format]}
      glyph={GLYPHS[format]}
      choice={{ role: 'toggle', chosen: cursor.formats.includes(format) }}
      onPress={() => run({ type: 'format', format })}
    />
  );

  return (
    <>
      {offering && (
        <HideOffer choices={cursor.hideChoices} onChoose={scope => run({ type: 'hide', scope })} />
      )}
      {cursor.inTable && !offering && (
        <Strip label={strings.editor.table}>
          {TABLE_EDITS.map(edit => (
            <Button
              key={edit}
              kind="quiet"
              label={strings.editor.tableEdits[edit]}
              onPress={() => run({ type: 'editTable', edit })}
            />
          ))}
        </Strip>
      )}
      <Strip
        label={strings.editor.toolbar}
        start={
          <IconButton
            label={strings.editor.undo}
            glyph={Undo}
            disabled={!cursor.canUndo}
            onPress={() => run({ type: 'undo' })}
          />
        }
        end={
          <>
            <IconButton
              label={strings.editor.math}
              glyph={Sigma}
              onPress={() => run({ type: 'openFormula' })}
            />
            <HideButton hidden={narrowest?.hidden ?? false} onPress={hide} />
          </>
        }
      >
        {cursor.canRedo && (
          <IconButton
            label={strings.editor.redo}
            glyph={Redo}
            onPress={() => run({ type: 'redo' })}
          />
        )}
        {formatButton('bold')}
        {formatButton('bulletList')}
        <IconButton
          label={strings.editor.table}
          glyph={Table}
          disabled={cursor.inTable}
          onPress={() => setSizingTable(true)}
        />
        {formatButton('italic')}
        {formatButton('orderedList')}
        {formatButton('heading1')}
        {formatButton('heading2')}
        {formatButton('blockquote')}
        {formatButton('code')}
      </Strip>
      {sizingTable && (
        <TableSizeSheet
          onClose={() => setSizingTable(false)}
          onInsert={(rows, columns) => run({ type: 'insertTable', rows, columns })}
        />
      )}
    </>
  );
}
