import { toByteArray } from 'base64-js';
import { strings } from '../../../shared/strings';
import { bodyTree, element, type BodyElement, type BodyNode } from '../../body/bodyTree';
import { BOXES_ATTRIBUTE, readBoxes } from '../../body/files';
import { linkAddress } from '../../body/links';
import { derivedId } from '../ids';
import type { SourceFile } from '../source';
import type { Reading } from './reading';
import { nameOf, unescaped } from './vault';

const PICTURE = /^(jpe?g|jfif|png|gif|webp|avif|heic|tiff?|bmp|svg)$/i;
const SOUND = /^(mp3|aac|wav|flac|ogg|oga|opus|m4a|webm)$/i;
const IN_ADDRESS = /^data:[\w/+.-]*;base64,([\w+/]*={0,2})$/;
/** Obsidian's `![[a.png|300]]` and `![Heart|300x200](a.png)`. */
const SIZE = /(^|\|)\s*\d+(x\d+)?\s*$/;

/** A picture that is written into its address, as Google Docs does. */
function fileInAddress(address: string): SourceFile | undefined {
  const base64 = IN_ADDRESS.exec(address)?.[1];
  if (!base64 || base64.length % 4 !== 0) return;
  const bytes = toByteArray(base64);
  return { path: derivedId(base64), size: bytes.length, read: async () => bytes };
}

/** What stands in a body for a picture, a sound, or anything else that a note embeds. */
export function embedded(
  { attributes }: BodyElement,
  note: SourceFile,
  isExported: boolean,
  reading: Reading,
): BodyNode[] {
  const { src = '', alt = '', 'data-page': page } = attributes;
  const description = isExported ? alt : alt.replace(SIZE, '').trim();
  if (!src) return [description];

  const href = linkAddress(src.replace(/^\/\//, 'https://'));
  if (href) {
    reading.counts.webPictures++;
    return [{ ...element('a', description || href), attributes: { href } }];
  }

  const { fileList, vault } = reading;
  const details = { description, boxes: readBoxes(attributes[BOXES_ATTRIBUTE]) };
  if (src.startsWith('data:')) {
    const name = description || strings.markdown.picture;
    return bodyTree(fileList.picture(name, fileInAddress(src), details));
  }

  const file = vault.find(src, note);
  const name = nameOf(file?.path ?? unescaped(src.replace(/[?#].*/, '')));
  const extension = /\.([a-z][a-z\d]{1,9})$/i.exec(name)?.[1];
  const isNote = !extension || /^md$/i.test(extension) || (!file && vault.find(`${src}.md`, note));
  if (page !== undefined && isNote) return [page];
  if (extension && SOUND.test(extension)) return bodyTree(fileList.sound(name, file));
  if (!file || !extension || PICTURE.test(extension)) {
    return bodyTree(fileList.picture(name, file, details));
  }
  reading.otherFiles.add(file);
  return [`[${name}]`];
}
