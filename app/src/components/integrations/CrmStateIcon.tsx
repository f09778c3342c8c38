import type { ReactElement } from 'react';
import type { CrmState } from '@/hooks/integrations/useCrmStatus';
import { Icon } from '../common/Icon';

const looks = {
  working: { name: 'checkmark-circle', tone: 'primary' },
  syncing: { name: 'sync-outline', tone: 'secondary' },
  failing: { name: 'alert-circle', tone: 'danger' },
  paused: { name: 'pause-circle-outline', tone: 'secondary' },
} as const;

interface CrmStateIconProps {
  state: CrmState;
}

/** Stands beside words that say the same. */
export function CrmStateIcon({ state }: CrmStateIconProps): ReactElement {
  return <Icon {...looks[state]} />;
}
