export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** Gives fewer bytes than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Removes the app's working copy. Call it when done, also after a failure. */
  release(): Promise<void>;
}

/** Adds to the file, text as UTF-8. Await each call before the next. */
export type Append = (data: string | Uint8Array) => Promise<void>;
