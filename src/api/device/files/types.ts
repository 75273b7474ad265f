import type { Append, PickedFile } from '../../../shared/fileContents';

export interface SavedFile {
  /** In bytes. */
  size: number;
  /** False in a browser, which cannot know that a download arrived. */
  confirmed: boolean;
}

export interface Files {
  /** Asks for a file of any type. Gives null if the learner cancels. */
  pick(): Promise<PickedFile | null>;
  /** Asks for one file or more. Gives none if the learner cancels. */
  pickSeveral(): Promise<PickedFile[]>;
  /** Offers to save what `produce` appends. Gives null if the learner cancels. */
  save(
    name: string,
    mimeType: string,
    produce: (append: Append) => Promise<void>,
  ): Promise<SavedFile | null>;
  /** Removes every working copy that the app still holds, such as one left by a kill. */
  discardCopies(): Promise<void>;
}
