export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** Gives fewer bytes than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Removes the app's working copy. Call it when done, also after a failure. */
  release(): Promise<void>;
}

export interface SavedFile {
  /** In bytes. */
  size: number;
  /** False in a browser, which cannot know that a download arrived. */
  confirmed: boolean;
}

/** Adds to the file, text as UTF-8. Await each call before the next. */
export type Append = (data: string | Uint8Array) => Promise<void>;

export interface Files {
  /** Asks for a file of any type. Gives null if the learner cancels. */
  pick(): Promise<PickedFile | null>;
  /** Offers to save what `produce` appends. Gives null if the learner cancels. */
  save(
    name: string,
    mimeType: string,
    produce: (append: Append) => Promise<void>,
  ): Promise<SavedFile | null>;
  /** Removes every working copy that the app still holds, such as one left by a kill. */
  discardCopies(): Promise<void>;
}
