import type { Fax } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../common/Icon';

interface FaxStatusIconProps {
  status: Fax['status'];
  size: 'xs' | 'md';
}

const icons: Record<Fax['status'], IconName> = {
  queued: 'time-outline',
  sending: 'arrow-up-outline',
  delivered: 'checkmark-done-outline',
  failed: 'alert-circle-outline',
  received: 'arrow-down-outline',
};

/** Stands beside a fax's status in words. */
export function FaxStatusIcon({ status, size }: FaxStatusIconProps): ReactElement {
  return <Icon name={icons[status]} size={size} tone={status === 'failed' ? 'danger' : 'secondary'} />;
}
