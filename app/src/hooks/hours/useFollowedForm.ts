import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '../rooms/useDiscardGuard';

/**
 * Keeps a form at what is saved until it is changed, and then asks before it is left.
 * The form library's own merging goes by index, and would bring a removed shift back.
 */
export function useFollowedForm<Values extends FieldValues, Parsed>(
  { reset, formState: { isDirty } }: UseFormReturn<Values, unknown, Parsed>,
  saved: Values,
): void {
  useDiscardGuard(isDirty);
  useEffect(() => {
    if (!isDirty) reset(saved);
  }, [isDirty, reset, saved]);
}

/** Whatever was typed while `sent` was being saved stays, as a change that is still to be saved. */
export function markSaved<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  sent: Values,
): void {
  const current = form.getValues();
  form.reset(sent);
  form.reset(current, { keepDefaultValues: true });
}
