import type { Fax } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { listTime } from '@/utils/listTime';
import { CallerAvatar } from '../callList/CallerAvatar';
import { Dot } from '../common/Dot';
import { Text } from '../common/Text';
import { ListRow } from '../conversations/ListRow';
import { FaxStatusIcon } from './FaxStatusIcon';

interface FaxRowProps {
  fax: Fax;
  today: number;
  current: boolean;
  onOpen: () => void;
}

/** Whom a fax was from or for, how long it is, and how it stands. */
export function FaxRow({ fax, today, current, onOpen }: FaxRowProps): ReactElement {
  const { t } = useTranslation(['fax', 'liveCall']);
  const styles = useStyles();
  const { status, pages, seen, simulated, createdAt } = fax;
  const { title, detail, name, isSpam } = useCallerTitle()({ ...fax, remoteUserId: null });
  const about = joinFacts([detail, simulated && t('liveCall:simulated')]);
  const facts = [t(`status.${status}`), t('pages', { count: pages }), listTime(createdAt, today)];
  return (
    <ListRow
      aria-label={[title, !seen && t('unseen'), about, ...facts].filter(Boolean).join(', ')}
      current={current}
      leading={<CallerAvatar {...{ name, isSpam }} />}
      trailing={!seen && <Dot />}
      onPress={onOpen}
    >
      <Text numberOfLines={name ? 1 : 2} weight={seen ? undefined : 'semibold'}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" tone={isSpam ? 'danger' : 'secondary'}>
          {detail}
        </Text>
      ) : null}
      <View style={styles.facts}>
        <FaxStatusIcon status={status} size="xs" />
        <Text variant="caption" tone={status === 'failed' ? 'danger' : 'secondary'} style={styles.words}>
          {joinFacts(facts)}
        </Text>
      </View>
    </ListRow>
  );
}

const useStyles = makeStyles(({ space }) => ({
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xxs },
  words: { flex: 1 },
}));
