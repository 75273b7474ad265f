import { useState } from 'react';
import { useColors, useScheme } from '../../../components/theme';
import { strings } from '../../../shared/strings';
import { RADIUS, space, TOUCH_TARGET } from '../../../shared/theme';
import type * as Twin from './TimePicker';
import { TimeRow } from './TimeRow';

export const TimePicker: typeof Twin.TimePicker = ({ value, onChange }) => {
  const colors = useColors();
  const scheme = useScheme();
  // The saved time lags behind the keys, and a half-typed one is empty.
  const [typed, setTyped] = useState<string>();
  return (
    <TimeRow>
      <input
        type="time"
        required
        aria-label={strings.reminder.time}
        value={typed ?? value}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setTyped(undefined)}
        style={{
          boxSizing: 'border-box',
          minHeight: TOUCH_TARGET,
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
    </TimeRow>
  );
};
