import { toByteArray } from 'base64-js';
import { identify } from '../../../../models/files/identify';
import { send } from '../bridge';

// The page can reach no file. It asks the app for each, and keeps it under a `blob:` address.

export type LoadedFile =
  | { state: 'here'; address: string }
  /** One that is `missing` is not on this device yet, and may still come. */
  | { state: 'loading' | 'missing' | 'unreadable'; address?: undefined };

type Watcher = (loaded: LoadedFile) => void;

interface Entry {
  loaded: LoadedFile;
  watchers: Set<Watcher>;
  /** Keeps a picture loaded, so that another `img` of it is drawn in its first frame. */
  image?: HTMLImageElement;
}

const entries = new Map<string, Entry>();

function entryOf(file: string): Entry {
  const entry = entries.get(file) ?? { loaded: { state: 'loading' }, watchers: new Set() };
  entries.set(file, entry);
  return entry;
}

function needed(file: string): Entry {
  if (!entries.has(file)) send({ type: 'needFile', file });
  return entryOf(file);
}

function change(entry: Entry, loaded: LoadedFile): void {
  entry.loaded = loaded;
  for (const watcher of [...entry.watchers]) watcher(loaded);
}

/** Tells how a file stands, at once and at each change. Gives the function that stops that. */
export function watchFile(file: string, watcher: Watcher): () => void {
  const { watchers, loaded } = needed(file);
  watchers.add(watcher);
  watcher(loaded);
  return () => watchers.delete(watcher);
}

/** Takes a file that has come, or that the page has made itself. */
export function takeFile(file: string, blob: Blob): void {
  const entry = entryOf(file);
  if (entry.loaded.state === 'here') return;
  const address = URL.createObjectURL(blob);
  if (blob.type.startsWith('image/')) entry.image = Object.assign(new Image(), { src: address });
  // One that is not shown yet is decoded meanwhile. Its view will tell if that fails.
  if (entry.watchers.size === 0) entry.image?.decode().catch(() => undefined);
  change(entry, { state: 'here', address });
}

export function receiveFile(file: string, base64: string | null): void {
  const entry = entries.get(file);
  if (!entry || entry.loaded.state === 'here') return;
  if (base64 === null) return change(entry, { state: 'missing' });
  const bytes = toByteArray(base64) as Uint8Array<ArrayBuffer>;
  const identity = identify(bytes);
  if (identity.kind === 'refused') change(entry, { state: 'unreadable' });
  else takeFile(file, new Blob([bytes], { type: identity.type }));
}

/** Lets go of every file that is neither shown nor `ahead`, and fetches those that are. */
export function keepFiles(ahead: string[] = []): void {
  for (const [file, { loaded, watchers }] of entries) {
    if (watchers.size > 0 || ahead.includes(file)) continue;
    if (loaded.address) URL.revokeObjectURL(loaded.address);
    entries.delete(file);
  }
  ahead.forEach(needed);
}
