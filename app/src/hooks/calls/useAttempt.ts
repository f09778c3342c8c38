import { useState } from 'react';
import { describeFailure } from '@/api/describeFailure';

interface Attempts {
  /** Why the latest attempt failed. A notice would lie hidden behind the call. */
  failure?: string;
  /** Resolves to whether it worked. */
  attempt: (work: Promise<unknown>) => Promise<boolean>;
}

export function useAttempt(): Attempts {
  const [failure, setFailure] = useState<string>();
  const attempt = async (work: Promise<unknown>): Promise<boolean> => {
    setFailure(undefined);
    try {
      await work;
      return true;
    } catch (error) {
      setFailure(describeFailure(error));
      return false;
    }
  };
  return { failure, attempt };
}
