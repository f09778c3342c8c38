import type { ReactElement } from 'react';
import { Avatar } from '../common/Avatar';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { ListRow } from './ListRow';

interface ShortcutRowProps {
  icon: IconName;
  label: string;
  detail: string;
  onPress: () => void;
}

/** A row above a list of people that leads to another screen. */
export function ShortcutRow({ icon, label, detail, onPress }: ShortcutRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={label} kind="room" icon={icon} />}
      trailing={<Icon name="chevron-forward" size="sm" tone="secondary" />}
      onPress={onPress}
    >
      <Text weight="medium">{label}</Text>
      <Text variant="small" tone="secondary">
        {detail}
      </Text>
    </ListRow>
  );
}
