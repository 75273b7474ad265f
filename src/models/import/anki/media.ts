import { escapeAttribute, escapeText } from 'entities/escape';
import { strings } from '../../../shared/strings';
import { WHOLE_PICTURE, type Box } from '../../body/files';
import { createFileList, type FileList } from '../fileList';
import type { SourceFile } from '../source';
import type { Thing } from './lines';

const WEB_ADDRESS = /^(https?:)?\/\/([^/?#\s]+)([/?#]\S*)?$/i;
const MAX_NAME_LENGTH = 200;

/** The files that notes can refer to. */
export interface Media {
  list: FileList;
  find(name: string): SourceFile | undefined;
  /** A picture's width over its height, where a turned mask needs it. */
  aspects: Map<string, number>;
  /** The pictures that became links. */
  webAddresses: Set<string>;
}

export const mediaOf = (find: Media['find']): Media => ({
  list: createFileList(),
  find,
  aspects: new Map(),
  webAddresses: new Set(),
});

interface Cover {
  description: string;
  masks: Box[];
  /** The clozes that it lies in. */
  parts: string[];
}

interface FileThing extends Thing {
  is: 'picture' | 'sound' | 'link' | 'missing';
}

/** A picture or a sound, a link for one that is only on the web, or a mark for a missing one. */
export function fileThing(
  { list, find, webAddresses }: Media,
  kind: 'picture' | 'sound',
  name: string,
  { description, masks, parts }: Cover,
): FileThing {
  const [, scheme, host] = WEB_ADDRESS.exec(name) ?? [];
  if (host) {
    webAddresses.add(name);
    const address = escapeAttribute(scheme ? name : `https:${name}`);
    const html = `<a href="${address}">${escapeText(strings.anki.onWeb[kind](host))}</a>`;
    return { html, key: name, is: 'link' };
  }
  const file = find(name);
  const boxes = [...masks, ...parts.map(part => ({ part, ...WHOLE_PICTURE }))];
  const shortName = name.slice(0, MAX_NAME_LENGTH);
  const html =
    kind === 'picture'
      ? list.picture(shortName, file, { description, boxes })
      : list.sound(shortName, file);
  return {
    html,
    key: file?.path ?? name,
    is: file ? kind : 'missing',
  };
}
