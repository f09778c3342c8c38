import { formatNumber } from '@bpc/protocol/numbers';
import type { ReactElement } from 'react';
import type { CallTarget } from '@/hooks/calls/useCallTargets';
import { usePresenceLine } from '@/hooks/presence/usePresenceLine';
import { CallerAvatar } from '../callList/CallerAvatar';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ListRow } from '../conversations/ListRow';

interface CallTargetRowProps {
  target: CallTarget;
  /** Says what a press does, such as "Call Ana Silva". */
  action: string;
  onPress: () => void;
}

/** A colleague or a number that a search has found. */
export function CallTargetRow({ target: { name, number, userId }, action, onPress }: CallTargetRowProps): ReactElement {
  const presence = usePresenceLine(userId);
  const spaced = number && formatNumber(number);
  const isBare = spaced === name;
  const detail = [!isBare && spaced, presence].filter(Boolean).join(' · ');
  return (
    <ListRow
      aria-label={detail ? `${action}, ${detail}` : action}
      leading={<CallerAvatar userId={userId} name={isBare ? undefined : name} />}
      trailing={<Icon name="call-outline" size="lg" />}
      onPress={onPress}
    >
      <Text numberOfLines={1}>{name}</Text>
      {detail ? (
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </ListRow>
  );
}
