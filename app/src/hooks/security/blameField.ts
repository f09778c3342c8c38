import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { isRefusedAs } from '@/api/failure';

/** Shows a `forbidden` refusal, which means a wrong password or code, beside that field. Other errors pass on. */
export function blameField<Values extends FieldValues>(
  { setError }: Pick<UseFormReturn<Values>, 'setError'>,
  name: FieldPath<Values>,
): (error: unknown) => void {
  return (error) => {
    if (!isRefusedAs(error, 'forbidden')) throw error;
    setError(name, { message: error.message }, { shouldFocus: true });
  };
}
