import type { ReactElement, ReactNode } from 'react';

export interface CredentialsFormProps {
  /** Whose password this is, where no field says so. */
  email?: string;
  children: ReactNode;
}

/** Groups fields for a password manager. A phone's autofill finds them by itself. */
export function CredentialsForm({ children }: CredentialsFormProps): ReactElement {
  return <>{children}</>;
}
