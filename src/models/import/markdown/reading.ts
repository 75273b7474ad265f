import { strings } from '../../../shared/strings';
import { withoutMetadata } from '../../files/metadata/withoutMetadata';
import { isAttachment } from '../../markdown/fileNames';
import { compare } from '../../text/characters';
import { createFileList, type FileList } from '../fileList';
import type { Entry, LeftOut, Source, SourceFile } from '../source';
import type { Vault } from './vault';

const words = strings.markdown;

type Remark = keyof typeof words.remarks;

/** What has been read of a vault so far. */
export interface Reading {
  vault: Vault;
  fileList: FileList;
  /** By id. */
  entries: Map<string, Entry>;
  leftOut: LeftOut[];
  /** Those that a note embeds, and that are neither pictures nor sounds. */
  otherFiles: Set<SourceFile>;
  counts: Record<Remark | 'exported', number>;
  /** How often each text has been met, as two files may be alike. */
  repeats: Map<string, number>;
}

export const startReading = (vault: Vault): Reading => ({
  vault,
  fileList: createFileList(),
  entries: new Map(),
  leftOut: [],
  otherFiles: new Set(),
  counts: { exported: 0, webPictures: 0, tags: 0, badFrontMatter: 0, unclearDates: 0, cut: 0 },
  repeats: new Map(),
});

const asOwnPhoto = (file: SourceFile): SourceFile => ({
  ...file,
  read: () => file.read().then(withoutMetadata),
});

export function sourceOf({
  vault,
  fileList,
  entries,
  leftOut,
  otherFiles,
  counts,
}: Reading): Source {
  const others = [...otherFiles].map(({ path }) => ({ where: path, cause: words.otherFile }));
  const sources = vault.otherSources
    .filter(file => !otherFiles.has(file))
    .map(({ path }) => ({ where: path, cause: words.otherSource }));
  return {
    entries: [...entries.values()].sort((a, b) => compare(a.createdAt ?? '', b.createdAt ?? '')),
    leftOut: [...sources, ...leftOut, ...fileList.leftOut, ...others],
    remarks: (Object.keys(words.remarks) as Remark[])
      .filter(name => counts[name] > 0)
      .map(name => words.remarks[name](counts[name])),
    // An export's files keep their hashes, by which its notions are the same again.
    files: fileList.files.map(file =>
      counts.exported > 0 && isAttachment(file.path) ? file : asOwnPhoto(file),
    ),
    quizzesUnmarked: counts.exported > vault.notes.length / 2,
  };
}
