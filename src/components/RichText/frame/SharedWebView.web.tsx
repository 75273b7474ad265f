import type * as Twin from './SharedWebView';

// A browser's frame lives outside React, in sharedFrame.web.ts.
export const SharedWebViewRoot: typeof Twin.SharedWebViewRoot = ({ children }) => children;
