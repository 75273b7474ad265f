/** Called with the share of the work that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface PickedFile {
  size: number;
  read(): Promise<Uint8Array>;
}

export interface BackupFiles {
  /** Asks for a file. Gives null if the learner cancels. */
  pick(): Promise<PickedFile | null>;
  /** Offers to save the text that `produce` appends. Gives its bytes, or null on cancel. */
  save(
    name: string,
    produce: (append: (text: string) => Promise<void>) => Promise<void>,
  ): Promise<number | null>;
  /** Removes any working copy of a backup that the app still holds. */
  discardCopies(): Promise<void>;
}
