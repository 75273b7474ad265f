export type PhotoSource = 'camera' | 'library';

export interface ChosenPhoto {
  /** Empty where the system makes one up. */
  name: string;
  /** In bytes. */
  size: number;
  /** In base64, as the editor page takes it. */
  read(): Promise<string>;
  /** Removes the app's copies, which still say where it was taken. Those chosen with it go too. */
  release(): Promise<void>;
}

export interface Photos {
  /** A browser has only one, as its own dialog offers the camera. */
  sources: PhotoSource[];
  /**
   * Calls `take` as soon as there is something to wait for: at once on a phone, which fetches a
   * photo after its dialog has closed. A browser does not call it if the learner cancels.
   */
  choose(source: PhotoSource, take: (chosen: Promise<ChosenPhoto[]>) => void): void;
  /** Removes the copies that a kill has left. */
  discardCopies(): Promise<void>;
}
