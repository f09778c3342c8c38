import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { useDateFieldStyle } from './dateField';
import type { MomentInputProps } from './MomentInput';

/** The browser's own field for a date and a time. */
export function MomentInput({ label, value, dayOnly, autoFocus = true, onChange }: MomentInputProps): ReactElement {
  const [firstValue] = useState(() => lightFormat(value, dayOnly ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm"));
  return (
    <input
      autoFocus={autoFocus}
      type={dayOnly ? 'date' : 'datetime-local'}
      aria-label={label}
      defaultValue={firstValue}
      // A day with no time would be read as UTC.
      onChange={({ target }) => onChange(new Date(dayOnly ? `${target.value}T12:00` : target.value))}
      style={useDateFieldStyle()}
    />
  );
}
