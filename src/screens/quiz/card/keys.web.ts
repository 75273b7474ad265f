import { useEffect, useEffectEvent } from 'react';
import type * as Twin from './keys';

export const hasKeyboard: typeof Twin.hasKeyboard = () => matchMedia('(pointer: fine)').matches;

/** Letters go by what they type, and digits by their place, as some layouts need Shift for them. */
const nameOf = ({ code, key }: KeyboardEvent): string =>
  /^(?:Digit|Numpad)(\d)$/.exec(code)?.[1] ?? key.toLowerCase();

export const useKeys: typeof Twin.useKeys = actions => {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const { key, target, repeat, altKey, ctrlKey, metaKey } = event;
    const action = actions[nameOf(event)];
    const pressesButton = key === ' ' && target instanceof HTMLButtonElement;
    if (!action || pressesButton || altKey || ctrlKey || metaKey) return;
    event.preventDefault();
    if (!repeat) action();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => press(event);
    addEventListener('keydown', listener);
    return () => removeEventListener('keydown', listener);
  }, []);
};
