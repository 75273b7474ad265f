import { space } from '../shared/theme';
import type * as Twin from './bringIntoView';

export const bringIntoView: typeof Twin.bringIntoView = box => {
  const element = box as unknown as HTMLElement;
  element.style.scrollMarginBlock = `${space.m}px`;
  element.scrollIntoView({ block: 'nearest' });
};
