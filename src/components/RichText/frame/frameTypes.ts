import type { ReactNode, Ref } from 'react';
import type { FromPage, ToPage } from '../protocol';

export interface FrameHandle {
  /** What is posted before the page is ready is lost. */
  post(message: ToPage): void;
}

export interface FrameProps {
  ref: Ref<FrameHandle>;
  onMessage(message: FromPage): void;
}

/** Holds the page and fills the space it is given. It restarts a page that has died. */
export type FrameComponent = (props: FrameProps & { editable?: boolean }) => ReactNode;
