import type * as Twin from './accessibility';

export const choiceProps: typeof Twin.choiceProps = (role, chosen) =>
  role === 'toggle'
    ? { 'aria-pressed': chosen }
    : { role, [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen };

export const keepsFocus: typeof Twin.keepsFocus = {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

// Browsers speak live regions by themselves.
export const useAnnouncement: typeof Twin.useAnnouncement = () => undefined;
