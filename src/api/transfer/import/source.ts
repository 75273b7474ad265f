import { checkListSize, decodeList, readList, type List } from '../../../models/import/list';
import type { PickedFile } from '../../../shared/fileContents';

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

export async function readSource(file: PickedFile): Promise<Source> {
  checkListSize(file.size);
  return sourceOf(decodeList(await file.read(0, file.size)), file.name);
}
