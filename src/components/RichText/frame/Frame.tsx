import type { FrameComponent } from './frameTypes';
import { PageWebView } from './PageWebView';
import { BorrowedWebView } from './SharedWebView';

/** The editor has a WebView of its own, as a view that is moved loses the keyboard. */
export const Frame: FrameComponent = ({ editable, ...props }) =>
  editable ? <PageWebView {...props} /> : <BorrowedWebView {...props} />;
