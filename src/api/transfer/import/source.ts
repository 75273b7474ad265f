import { checkListSize, decodeList, readList, type List } from '../../../models/import/list';
import { files } from '../../device/files/files';

export interface Source {
  /** The file's name, if it came from one. */
  name?: string;
  text: string;
  list: List;
}

export const sourceOf = (text: string, name?: string, separator?: string): Source => ({
  name,
  text,
  list: readList(text, separator),
});

/** Gives null if the learner cancels. */
export async function pickSource(): Promise<Source | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    checkListSize(file.size);
    return sourceOf(decodeList(await file.read(0, file.size)), file.name);
  } finally {
    await file.release();
  }
}
