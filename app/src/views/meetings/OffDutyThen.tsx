import { routes } from '@bpc/protocol';
import { isValid } from 'date-fns/isValid';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { usePersonName } from '@/hooks/chat/usePersonName';
import type { MeetingFormControl } from '@/hooks/meetings/useMeetingForm';
import { useRequest } from '@/hooks/session/useRequest';
import { joinNames } from '@/i18n/direction';

const namesShown = 10;

interface OffDutyThenProps {
  control: MeetingFormControl;
}

/** Names the invited colleagues who would be off duty at the start. */
export function OffDutyThen({ control }: OffDutyThenProps): ReactElement | null {
  const { t } = useTranslation('meetings', { keyPrefix: 'form' });
  const nameOf = usePersonName();
  const [start, userIds] = useWatch({ control, name: ['startAt', 'inviteeIds'] });
  const enabled = isValid(start) && userIds.length > 0;
  const body = { userIds, startAt: enabled ? start.toISOString() : '' };
  const off = useRequest(routes.findOffDuty, { body }, { enabled, gcTime: 0 }).data?.userIds ?? [];
  if (off.length === 0) return null;
  const names = joinNames(off.slice(0, namesShown).map((id) => nameOf(id)));
  const count = off.length - namesShown;
  return <Notice message={count > 0 ? t('offDutyMore', { names, count }) : t('offDuty', { names })} />;
}
