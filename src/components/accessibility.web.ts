import type * as Twin from './accessibility';

export const choiceProps: typeof Twin.choiceProps = (role, chosen, choose) =>
  role === 'toggle'
    ? { 'aria-pressed': chosen }
    : {
        role,
        [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen,
        // react-native-web lets Space press only buttons.
        onKeyDown(event: KeyboardEvent) {
          if (event.key !== ' ') return;
          event.preventDefault();
          choose();
        },
      };

export const keepsFocus: typeof Twin.keepsFocus = {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

// Browsers speak live regions by themselves.
export const useAnnouncement: typeof Twin.useAnnouncement = () => undefined;
