import { useMutation } from '@tanstack/react-query';
import { notifyFailure } from '@/api/describeFailure';

/** A setting that the server holds. A choice shows at once, and goes back if the server does not take it. */
export function useSavedChoice<Value>(
  name: string,
  saved: Value,
  save: (choice: Value) => Promise<unknown>,
): [Value, (choice: Value) => void] {
  const { isPending, variables, mutate } = useMutation({
    // One at a time, so that the last choice is the one that stays.
    scope: { id: name },
    mutationFn: save,
    onError: notifyFailure,
  });
  return [isPending ? variables : saved, mutate];
}
