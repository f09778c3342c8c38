import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { describeFailure } from '@/api/describeFailure';

interface Submission {
  submit: () => void;
  busy: boolean;
  /** Why the last attempt failed. What was typed stays in the form. */
  failure?: string;
}

/** Validates a form and runs its action, one attempt at a time. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  action: (values: Parsed) => Promise<unknown>,
): Submission {
  const [attempt, setAttempt] = useState<Omit<Submission, 'submit'>>({ busy: false });
  function submit(): void {
    if (attempt.busy) return;
    setAttempt({ busy: true });
    form
      .handleSubmit(action)()
      .then(
        () => setAttempt({ busy: false }),
        (error: unknown) => setAttempt({ busy: false, failure: describeFailure(error) }),
      );
  }
  return { submit, ...attempt };
}
