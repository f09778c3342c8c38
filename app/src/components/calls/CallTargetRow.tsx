import type { ReactElement } from 'react';
import type { CallTarget } from '@/hooks/calls/callTarget';
import { useNumberText } from '@/hooks/contacts/useNumberText';
import { usePresenceLine } from '@/hooks/presence/usePresenceLine';
import { joinFacts } from '@/i18n/direction';
import { CallerAvatar } from '../callList/CallerAvatar';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { ListRow } from '../conversations/ListRow';

interface CallTargetRowProps {
  target: CallTarget;
  /** Says what a press does, such as "Call Ana Silva". */
  action: string;
  icon?: IconName;
  onPress: () => void;
}

/** A colleague, a contact or a number that a search has found. */
export function CallTargetRow({ target, action, icon = 'call-outline', onPress }: CallTargetRowProps): ReactElement {
  const { name, number, extension, about, userId } = target;
  const numberText = useNumberText();
  const presence = usePresenceLine(userId);
  const spaced = number && numberText({ number, extension });
  const isBare = spaced === name;
  const detail = joinFacts([!isBare && spaced, about, presence]);
  return (
    <ListRow
      aria-label={detail ? `${action}, ${detail}` : action}
      leading={<CallerAvatar userId={userId} name={isBare ? undefined : name} />}
      trailing={<Icon name={icon} size="lg" />}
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
