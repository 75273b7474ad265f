import { useState, type ReactNode } from 'react';
import { RADIUS, space, TOUCH_TARGET } from '../../shared/theme';
import { useColors, useScheme } from '../theme';

interface Props {
  type: 'date' | 'time';
  label: string;
  value: string;
  required?: boolean;
  max?: string;
  /** A half-typed value is empty. */
  onChange(value: string): void;
}

/** The browser's own field for a date or a time. */
export function PickerInput({ label, value, onChange, ...props }: Props): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  // The value lags behind the keys.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      {...props}
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(target.value);
      }}
      onBlur={() => setTyped(undefined)}
      style={{
        boxSizing: 'border-box',
        minHeight: TOUCH_TARGET,
        maxWidth: '100%',
        paddingInline: space.m,
        border: `1px solid ${colors.pencil}`,
        borderRadius: RADIUS,
        background: colors.surface,
        color: colors.ink,
        colorScheme: scheme,
        outlineColor: colors.accent,
        font: '1rem system-ui, sans-serif',
      }}
    />
  );
}
