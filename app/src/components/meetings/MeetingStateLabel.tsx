import type { MeetingState } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../common/Text';

const tones = { live: 'good', ended: 'secondary', cancelled: 'danger' } as const;

interface MeetingStateLabelProps {
  state: MeetingState;
}

/** Live, Ended or Cancelled. A meeting that is still to come needs no word. */
export function MeetingStateLabel({ state }: MeetingStateLabelProps): ReactElement | null {
  const { t } = useTranslation('meetings');
  if (state === 'scheduled') return null;
  return (
    <Text variant="small" tone={tones[state]}>
      {t(`states.${state}`)}
    </Text>
  );
}
