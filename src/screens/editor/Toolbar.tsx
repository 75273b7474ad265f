import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import Redo from 'lucide-react-native/icons/redo-2';
import SeparatorHorizontal from 'lucide-react-native/icons/separator-horizontal';
import Sigma from 'lucide-react-native/icons/sigma';
import Table from 'lucide-react-native/icons/table';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { photos, type PhotoSource } from '../../api/hooks/photos';
import { Button, IconButton } from '../../components/controls/Button';
import { useKeys } from '../../components/controls/keys';
import type { Glyph } from '../../components/Icon';
import {
  KEYS,
  TABLE_EDITS,
  type Command,
  type Cursor,
  type Format,
} from '../../components/RichText/protocol';
import { strings } from '../../shared/strings';
import { HideButton } from './HideButton';
import { HideOffer } from './HideOffer';
import { PictureButton, PictureEdits, PictureSources } from './PictureTools';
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
  /** The learner is being asked what to hide. Any command ends that. */
  offering: boolean;
  isAddingPicture: boolean;
  send(command: Command): void;
  onChoosePicture(source: PhotoSource): void;
}

const TableEdits = ({ send }: Pick<Props, 'send'>): ReactNode => (
  <Strip label={strings.editor.table}>
    {TABLE_EDITS.map(edit => (
      <Button
        key={edit}
        kind="quiet"
        once={edit.startsWith('remove')}
        label={strings.editor.tableEdits[edit]}
        onPress={() => send({ type: 'editTable', edit })}
      />
    ))}
  </Strip>
);

export function Toolbar({
  cursor,
  offering,
  isAddingPicture,
  send,
  onChoosePicture,
}: Props): ReactNode {
  const [sizingTable, setSizingTable] = useState(false);
  // The question where a picture is to come from ends when the learner moves on in the text.
  const [askedAt, setAskedAt] = useState<Cursor>();
  const askingSource = askedAt === cursor;
  const openFormula = (): void => send({ type: 'openFormula' });

  useKeys({
    [KEYS.hide]: () => send({ type: 'hideAtCursor', asks: false }),
    [KEYS.math]: openFormula,
  });

  function choosePicture(source: PhotoSource): void {
    setAskedAt(undefined);
    onChoosePicture(source);
  }

  const pressPicture = (): void =>
    photos.sources.length > 1
      ? setAskedAt(askingSource ? undefined : cursor)
      : choosePicture('library');

  /** At most one row stands above the toolbar. */
  function extraRow(): ReactNode {
    if (offering) {
      return (
        <HideOffer choices={cursor.hideChoices} onChoose={scope => send({ type: 'hide', scope })} />
      );
    }
    if (askingSource) return <PictureSources onChoose={choosePicture} />;
    if (cursor.description !== undefined) {
      return <PictureEdits description={cursor.description} send={send} />;
    }
    return cursor.inTable && <TableEdits send={send} />;
  }

  const formatButton = (format: Format): ReactNode => (
    <IconButton
      label={strings.editor.formats[format]}
      glyph={GLYPHS[format]}
      choice={{ role: 'toggle', chosen: cursor.formats.includes(format) }}
      onPress={() => send({ type: 'format', format })}
    />
  );

  return (
    <>
      {extraRow()}
      <Strip
        label={strings.editor.toolbar}
        start={
          <IconButton
            label={strings.editor.undo}
            glyph={Undo}
            disabled={!cursor.canUndo}
            onPress={() => send({ type: 'undo' })}
          />
        }
        end={
          <>
            <IconButton label={strings.editor.math} glyph={Sigma} onPress={openFormula} />
            <HideButton
              hidden={cursor.hideChoices[0]?.hidden ?? false}
              onPress={() =>
                send(offering ? { type: 'focus' } : { type: 'hideAtCursor', asks: true })
              }
            />
          </>
        }
      >
        {cursor.canRedo && (
          <IconButton
            label={strings.editor.redo}
            glyph={Redo}
            onPress={() => send({ type: 'redo' })}
          />
        )}
        <PictureButton isAdding={isAddingPicture} onPress={pressPicture} />
        {formatButton('bold')}
        {formatButton('bulletList')}
        <IconButton
          label={strings.editor.table}
          glyph={Table}
          disabled={cursor.inTable}
          onPress={() => setSizingTable(true)}
        />
        <IconButton
          label={strings.cards.answerLine}
          glyph={SeparatorHorizontal}
          choice={{ role: 'toggle', chosen: cursor.hasAnswerLine }}
          onPress={() => send({ type: 'answerLine' })}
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
          onInsert={(rows, columns) => send({ type: 'insertTable', rows, columns })}
        />
      )}
    </>
  );
}
