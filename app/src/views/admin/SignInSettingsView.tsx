import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { FormScroll } from '@/components/common/FormScroll';
import { useRequest } from '@/hooks/session/useRequest';
import { Unanswered } from '../shell/Unanswered';
import { SsoView } from './SsoView';
import { TwoStepPolicySection } from './TwoStepPolicySection';

/** The organisation's rules for signing in: two-step, and single sign-on. */
export function SignInSettingsView(): ReactElement {
  const policy = useRequest(routes.getTwoStepPolicy, undefined, { staleTime: 0 });
  const sso = useRequest(routes.getSso, undefined, { staleTime: 0 });
  if (!policy.data) return <Unanswered request={policy} />;
  if (!sso.data) return <Unanswered request={sso} />;
  return (
    <FormScroll>
      <TwoStepPolicySection policy={policy.data} />
      <SsoView settings={sso.data} />
    </FormScroll>
  );
}
