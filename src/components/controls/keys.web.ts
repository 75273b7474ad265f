import { useEffectEvent, useLayoutEffect } from 'react';
import { keyName } from '../../shared/keyName';
import type * as Twin from './keys';

export const hasKeyboard: typeof Twin.hasKeyboard = () => matchMedia('(pointer: fine)').matches;

export const hasCommandKey: typeof Twin.hasCommandKey = () => /Mac|iP/.test(navigator.platform);

function isForControl(name: string, target: EventTarget | null): boolean {
  // A control that was just hidden or disabled keeps the focus until the browser's next frame.
  if (!(target instanceof Element) || target.getClientRects().length === 0) return false;
  const pressesButton = [' ', 'enter'].includes(name) && target.matches('button:enabled');
  const isTyped = !name.startsWith('mod+') && target instanceof HTMLInputElement;
  return pressesButton || isTyped || target.closest('[aria-modal]') !== null;
}

export const useKeys: typeof Twin.useKeys = actions => {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const name = keyName(event);
    const action = actions[name];
    if (!action || isForControl(name, event.target)) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) action();
  });

  // A layout effect, so that a screen hears keys from the moment it is drawn.
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => press(event);
    // Ahead of a field or a button, which would take Control and Enter for Enter.
    addEventListener('keydown', listener, { capture: true });
    return () => removeEventListener('keydown', listener, { capture: true });
  }, []);
};
