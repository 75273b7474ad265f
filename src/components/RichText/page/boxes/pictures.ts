import type { Node } from '@tiptap/pm/model';
import type { Picture } from '../../../../models/body/files';
import { pictureIn } from '../files/fileNodes';
import type { Span } from '../hiding/parts';

export interface PlacedPicture extends Picture {
  at: number;
}

/** The pictures of a span, or of the whole document, in reading order. */
export function picturesOf(
  doc: Node,
  { from, to }: Span = { from: 0, to: doc.content.size },
): PlacedPicture[] {
  const pictures: PlacedPicture[] = [];
  doc.nodesBetween(from, to, (node, at) => {
    const picture = pictureIn(node);
    if (picture) pictures.push({ ...picture, at });
  });
  return pictures;
}
