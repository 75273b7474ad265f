import { useEffect, useEffectEvent } from 'react';
import { keyName } from '../../shared/keyName';
import type * as Twin from './keys';

export const hasKeyboard: typeof Twin.hasKeyboard = () => matchMedia('(pointer: fine)').matches;

export const hasCommandKey: typeof Twin.hasCommandKey = () => /Mac|iP/.test(navigator.platform);

export const useKeys: typeof Twin.useKeys = actions => {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const { target, repeat } = event;
    const name = keyName(event);
    const action = actions[name];
    const pressesButton = [' ', 'enter'].includes(name) && target instanceof HTMLButtonElement;
    const isTyped = !name.startsWith('mod+') && target instanceof HTMLInputElement;
    const inSheet = target instanceof Element && target.closest('[aria-modal]');
    if (!action || pressesButton || isTyped || inSheet) return;
    event.preventDefault();
    event.stopPropagation();
    if (!repeat) action();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => press(event);
    // Ahead of a field or a button, which would take Control and Enter for Enter.
    addEventListener('keydown', listener, { capture: true });
    return () => removeEventListener('keydown', listener, { capture: true });
  }, []);
};
