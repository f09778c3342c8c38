import type { ReactElement } from 'react';
import { useDateFieldStyle } from './dateField';
import type { WallInputProps } from './WallInput';

/** The browser's own field for a day or a time of day. */
export function WallInput({ kind, label, value, onChange }: WallInputProps): ReactElement {
  return (
    <input
      type={kind}
      aria-label={label}
      aria-invalid={value === ''}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={useDateFieldStyle()}
    />
  );
}
