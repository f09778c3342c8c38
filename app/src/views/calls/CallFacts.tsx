import type { CallRecord } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallTag } from '@/components/calls/CallTag';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { makeStyles } from '@/theme';

interface CallFactsProps {
  record: CallRecord;
}

const spokenStates = { dialing: 'dialing', ringing: 'ringing', held: 'held' } as const;

/** Who else is in the call, and how each of them stands. */
export function CallFacts({ record: { participants, moving } }: CallFactsProps): ReactElement {
  const { t } = useTranslation('liveCall');
  const styles = useStyles();
  const titleOf = useCallerTitle();
  const [only] = participants.length === 1 ? participants : [];
  return (
    <>
      {only?.state === 'held' && <CallTag icon="pause" text={t('heldByOther', { name: titleOf(only).title })} />}
      {moving && <CallTag icon="swap-horizontal" text={t('moving')} />}
      {participants.length > 1 && (
        <View role="list" aria-label={t('participants')} style={styles.list}>
          {participants.map((party) => {
            const { title, name } = titleOf(party);
            const { state, remoteUserId, remoteNumber } = party;
            return (
              <View role="listitem" key={remoteUserId ?? remoteNumber} style={styles.row}>
                <Avatar
                  name={title}
                  userId={remoteUserId ?? undefined}
                  icon={name ? undefined : 'person-outline'}
                  size="md"
                />
                <Text variant="label" numberOfLines={1} style={styles.name}>
                  {title}
                </Text>
                <Text variant="small" tone="secondary">
                  {t(`status.${spokenStates[state as keyof typeof spokenStates] ?? 'active'}`)}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  list: { gap: space.sm, padding: space.md, borderRadius: radius.md, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
}));
