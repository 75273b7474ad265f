import { Modal } from 'react-native';
import type * as Twin from './SheetLayer';

export const SheetHost: typeof Twin.SheetHost = ({ children }) => children;

/** A browser swaps dialogs at once, and each keeps the focus and gives it back. */
export const SheetLayer: typeof Twin.SheetLayer = ({ label, ...props }) => (
  <Modal transparent aria-label={label} {...props} />
);
