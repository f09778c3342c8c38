import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EntryForm } from '@/components/account/EntryForm';
import { useGoToStart } from '@/hooks/shell/useGoToStart';
import { useSession } from '@/stores/sessionStore';

interface DeadEndViewProps {
  title: string;
  message: string;
}

/** Says why an address leads nowhere, and offers the way back into the app. */
export function DeadEndView({ title, message }: DeadEndViewProps): ReactElement {
  const { t } = useTranslation('shell');
  const signedIn = useSession((session) => session.phase === 'signedIn');
  return (
    <EntryForm title={title} intro={message}>
      <Button label={t(signedIn ? 'goToMessages' : 'goToSignIn')} onPress={useGoToStart()} />
    </EntryForm>
  );
}
