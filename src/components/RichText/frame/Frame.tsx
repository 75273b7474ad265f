import type { FrameComponent } from './frameTypes';
import { PageWebView } from './PageWebView';

export const Frame: FrameComponent = PageWebView;
