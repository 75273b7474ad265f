import { Parser } from 'htmlparser2';
import { FILE_ATTRIBUTE } from '../body/files';
import { HIDDEN_ATTRIBUTE, MAX_SPAN, PART_ID } from '../body/html';

/** One element of a hidden part. A part has several if it spans lines or formats. */
export interface Piece {
  part: string;
  tag: string;
  attributes: Record<string, string>;
  /** Offsets in the body: of the element, and of what follows its opening tag. */
  start: number;
  contentStart: number;
  end: number;
  /** It lies in raised or lowered text. */
  shift?: string;
  /** The text that comes right before it and right after it, in the same line. */
  before: string;
  after: string;
}

export interface Hidden {
  /** In reading order. */
  pieces: Piece[];
  /** For each column and each list, the parts that are whole cells or whole items of it. */
  peers: Set<string>[];
}

/** A cell or an item, with the part that each bit of its content is in, or null for none. */
interface Whole {
  peers: Set<string>;
  content: Set<string | null>;
}

interface Table {
  columns: Set<string>[];
  /** For each column, the first row that no cell from above reaches into. */
  freeFrom: number[];
  row: number;
  column: number;
}

interface Open {
  piece?: Piece;
  /** All that it counts for, innermost last. An item is apart from a list that is nested in it. */
  wholes: Whole[];
  own?: Whole;
  table?: Table;
  list?: Set<string>;
  shift?: string;
}

const INLINE = /^(a|b|strong|i|em|u|s|su[bp]|code|span|mark)$/;
const AFTER_PARAGRAPH = /(?<=<\/p>)/;

const spanOf = (value?: string): number => Math.min(parseInt(value ?? '', 10) || 1, MAX_SPAN);

/** Moves past a cell, and gives its column. */
function columnOf(table: Table, { colspan, rowspan }: Record<string, string>): number {
  while ((table.freeFrom[table.column] ?? 0) > table.row) table.column++;
  const { column } = table;
  for (; table.column < column + spanOf(colspan); table.column++) {
    table.freeFrom[table.column] = table.row + spanOf(rowspan);
  }
  return column;
}

/** Where a body's hidden parts are, read in one pass. */
export function hiddenIn(bodyHtml: string): Hidden {
  const pieces: Piece[] = [];
  const peers = new Set<Set<string>>();
  const open: Open[] = [{ wholes: [] }];
  /** The length of what the parser was spared, which its offsets lack. */
  let skipped = 0;
  let before = '';
  let justClosed: Piece | undefined;

  function addContent(): void {
    const { piece, wholes } = open.at(-1)!;
    for (const { content } of wholes) content.add(piece?.part ?? null);
  }

  function endWord(tag: string): void {
    if (!INLINE.test(tag)) [before, justClosed] = ['', undefined];
  }

  function structure(tag: string, attributes: Piece['attributes'], around: Open): Partial<Open> {
    const { table, list, wholes } = around;
    const whole = (group: Set<string>): Partial<Open> => {
      const own = { peers: group, content: new Set<string | null>() };
      return { own, wholes: [...wholes, own] };
    };
    if (tag === 'sup' || tag === 'sub') return { shift: tag };
    if (tag === 'table') return { table: { columns: [], freeFrom: [], row: -1, column: 0 } };
    if (tag === 'ul' || tag === 'ol')
      return { list: new Set(), wholes: wholes.filter(each => each.peers !== list) };
    if (tag === 'li' && list) return whole(list);
    if (tag === 'tr' && table) Object.assign(table, { row: table.row + 1, column: 0 });
    if ((tag === 'td' || tag === 'th') && table)
      return whole((table.columns[columnOf(table, attributes)] ??= new Set()));
    return {};
  }

  const parser: Parser = new Parser({
    onopentag(tag, attributes) {
      endWord(tag);
      const around = open.at(-1)!;
      const element: Open = { ...around, own: undefined, ...structure(tag, attributes, around) };
      const part = attributes[HIDDEN_ATTRIBUTE] ?? '';
      if (PART_ID.test(part)) {
        const [start, end] = [skipped + parser.startIndex, skipped + parser.endIndex + 1];
        const place = { start, contentStart: end, end, shift: around.shift, before, after: '' };
        element.piece = { part, tag, attributes, ...place };
        pieces.push(element.piece);
      }
      open.push(element);
      if ('data-latex' in attributes || FILE_ATTRIBUTE in attributes) addContent();
    },
    ontext(text) {
      if (justClosed) justClosed.after = text;
      [before, justClosed] = [text, undefined];
      if (text.trim()) addContent();
    },
    onclosetag(tag, isImplied) {
      const { piece, own } = open.pop()!;
      if (piece && piece !== open.at(-1)!.piece) {
        const end = isImplied ? parser.startIndex : parser.endIndex + 1;
        piece.end = Math.max(piece.end, skipped + end);
        justClosed = piece;
      }
      const [part, ...others] = own?.content ?? [];
      if (own && part && others.length === 0) peers.add(own.peers.add(part));
      endWord(tag);
    },
  });
  // Most of a long body is paragraphs that stand alone and hide nothing.
  for (const block of bodyHtml.split(AFTER_PARAGRAPH)) {
    const isPlain =
      open.length === 1 && block.startsWith('<p>') && !block.includes(HIDDEN_ATTRIBUTE);
    if (isPlain) skipped += block.length;
    else parser.write(block);
  }
  parser.end();
  return { pieces, peers: [...peers] };
}
