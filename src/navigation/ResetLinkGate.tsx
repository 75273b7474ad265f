import type { PropsWithChildren, ReactNode } from 'react';

/** Shows the screen of a reset link in place of the app. On a phone, links open in the browser. */
export const ResetLinkGate: (props: PropsWithChildren) => ReactNode = ({ children }) => children;
