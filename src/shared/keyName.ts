interface KeyPress {
  key: string;
  code: string;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  shiftKey: boolean;
}

/**
 * Such as `u`, or `mod+shift+1`, where `mod` is Control or Command. Letters go by what they type,
 * and digits by their place, as some layouts need Shift for them. With Alt a key has no name, since
 * AltGr is Control and Alt.
 */
export function keyName({ key, code, altKey, ctrlKey, metaKey, shiftKey }: KeyPress): string {
  if (altKey) return '';
  const name = /^(?:Digit|Numpad)(\d)$/.exec(code)?.[1] ?? key.toLowerCase();
  return ctrlKey || metaKey ? `mod+${shiftKey ? 'shift+' : ''}${name}` : name;
}
