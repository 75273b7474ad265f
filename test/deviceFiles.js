// A journal's files, for tests that have `newFile` of storedFiles.mjs.
import { holdingFiles } from '../src/api/journal/files/files';
import { showing } from './storedFiles.mjs';

/** Stores files, and holds them for as long as `job` takes. */
export const withFiles = (journal, files, job = () => {}) =>
  holdingFiles(journal.files, async hold => {
    await hold.put(files.map(({ bytes }) => bytes));
    return job();
  });

/** As the editor does: stores the files, and saves a notion that shows them. Gives its id. */
export const saveShowing = (device, files, fields) =>
  withFiles(device.journal, files, () =>
    device.save({ title: 'Heart', ...fields, bodyHtml: showing(...files).bodyHtml }),
  );

export const hashesOf = files => files.map(({ hash }) => hash).sort();

export const filesOn = async journal => [...(await journal.files.here())].sort();
