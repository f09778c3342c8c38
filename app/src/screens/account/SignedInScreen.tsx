import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { LoadingState } from '@/components/common/LoadingState';
import type { ScreenProps } from '@/config/screens';
import { useEntryRequest } from '@/hooks/account/useEntryRequest';
import { useSession } from '@/stores/sessionStore';
import { resumeSignIn } from '@/sync/entry';
import { DeadEndView } from '@/views/shell/DeadEndView';

/** Where the password page sends a browser back, with the code that becomes its session. */
export function SignedInScreen({ route: { params = {} } }: ScreenProps<'SignedIn'>): ReactElement {
  const { t } = useTranslation('account');
  const serverUrl = useSession((session) => session.serverUrl);
  const { data: startedHere, error } = useEntryRequest([params], () => resumeSignIn(serverUrl, params));
  if (!error && startedHere !== false) return <LoadingState />;
  const message = error ? describeFailure(error) : t('signIn.notStartedHere');
  return <DeadEndView title={t('signIn.unfinished')} message={message} />;
}
