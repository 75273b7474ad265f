import { useState } from 'react';
import { useChooser, useImporter, type Opened } from '../../api/hooks/import';
import type { Comparison } from '../../models/import/choices';
import { defaultLayout, type Layout } from '../../models/import/layout';
import { readList, type List } from '../../models/import/list';
import { listSource } from '../../models/import/listSource';
import type { Separators } from '../../models/import/rows';
import type { Source } from '../../models/import/source';
import { inStages, type Checkpoint } from '../../shared/progress';
import { strings } from '../../shared/strings';
import { useJob, type Job } from './useJob';

export interface Table {
  text: string;
  list: List;
  layout: Layout;
}

interface Read extends Pick<Opened, 'name' | 'kind'> {
  source: Source;
  /** For a list. */
  table?: Table;
}

export interface Preview extends Read {
  comparison: Comparison;
}

export interface Previewing extends Omit<Job, 'run'> {
  preview?: Preview;
  openFiles(): void;
  openRows(text: string): void;
  /** These two read the list anew. */
  lay(layout: Layout): void;
  split(separators: Separators): void;
  /** For when the journal has changed. */
  compareAgain(): Promise<void>;
  close(): void;
}

function tableOf(text: string, separators?: Separators): Table {
  const list = readList(text, separators);
  return { text, list, layout: defaultLayout(list) };
}

async function readTable(name: string, table: Table, checkpoint: Checkpoint): Promise<Read> {
  const source = await listSource(table.list, table.layout, checkpoint);
  return { name, kind: 'list', table, source };
}

/** What is being imported, and how it stands to the journal. */
export function usePreview(): Previewing {
  const [preview, setPreview] = useState<Preview>();
  const { run, ...job } = useJob(strings.importing.reading);
  const { compare } = useImporter();
  const chooser = useChooser();

  async function show(read: (checkpoint: Checkpoint) => Promise<Read>): Promise<void> {
    const next = await run(async checkpoint => {
      const [ofReading, ofComparing] = inStages(checkpoint, 4, 1);
      const found = await read(ofReading);
      return { ...found, comparison: await compare(found.source, ofComparing) };
    });
    if (next) setPreview(next);
  }

  async function openFiles(): Promise<void> {
    const choosing = chooser.choose();
    // A dialog that fails is reported as the reading's problem.
    if (!(await choosing.catch(() => true))) return;
    await show(async checkpoint => {
      await choosing;
      const opened = await chooser.open(checkpoint);
      return opened.kind === 'list'
        ? readTable(opened.name, tableOf(opened.text), checkpoint)
        : opened;
    });
  }

  const showTable = (name: string, table: () => Table): Promise<void> =>
    show(async checkpoint => readTable(name, table(), checkpoint));

  return {
    ...job,
    preview,
    openFiles,
    openRows: text => showTable(strings.importing.pastedRows, () => tableOf(text)),
    lay: layout => showTable(preview!.name, () => ({ ...preview!.table!, layout })),
    split: separators => showTable(preview!.name, () => tableOf(preview!.table!.text, separators)),
    compareAgain: () => show(async () => preview!),
    close() {
      // Whatever is still being read gives way, and so does its problem.
      void run(async () => {});
      setPreview(undefined);
    },
  };
}
