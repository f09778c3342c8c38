import type { ReactElement } from 'react';
import type { CredentialsFormProps } from './CredentialsForm';

/** A browser offers to make up and save a password only in a form, and files it under the form's user name. */
export function CredentialsForm({ email, children }: CredentialsFormProps): ReactElement {
  return (
    <form noValidate style={{ display: 'contents' }} onSubmit={(event) => event.preventDefault()}>
      {email ? <input hidden readOnly type="email" autoComplete="username" value={email} /> : null}
      {children}
    </form>
  );
}
