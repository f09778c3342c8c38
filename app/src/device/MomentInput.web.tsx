import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { largeText } from '@/theme';
import { useDateFieldStyle } from './dateField';
import type { MomentInputProps } from './MomentInput';

/** The browser's own field for a date and a time. Large text would not fit in one, so there each has its own. */
export function MomentInput({ label, value, dayOnly, autoFocus = true, onChange }: MomentInputProps): ReactElement {
  const { t } = useTranslation();
  const style = useDateFieldStyle();
  // A day with no time would be read as UTC.
  const [first] = useState(() => lightFormat(value, dayOnly ? "yyyy-MM-dd'T12:00'" : "yyyy-MM-dd'T'HH:mm"));
  const [firstDay, firstTime] = first.split('T');
  const [text, setText] = useState(first);
  const [day, time] = text.split('T');
  function change(typed: string): void {
    setText(typed);
    onChange(new Date(typed));
  }

  if (!dayOnly && !largeText) {
    return (
      <input
        {...{ autoFocus, style }}
        type="datetime-local"
        aria-label={label}
        defaultValue={first}
        onChange={({ target }) => change(target.value)}
      />
    );
  }
  return (
    <>
      <input
        {...{ autoFocus, style }}
        type="date"
        aria-label={dayOnly ? label : t('dateOf', { label })}
        defaultValue={firstDay}
        onChange={({ target }) => change(`${target.value}T${time}`)}
      />
      {!dayOnly && (
        <input
          style={style}
          type="time"
          aria-label={t('timeOf', { label })}
          defaultValue={firstTime}
          onChange={({ target }) => change(`${day}T${target.value}`)}
        />
      )}
    </>
  );
}
