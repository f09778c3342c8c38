import type { MeetingQuery } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { UnderlinedTabs } from '@/components/common/UnderlinedTabs';
import { MeetingRow } from '@/components/meetings/MeetingRow';
import { useToday } from '@/hooks/conversations/useToday';
import { useMeetingPages } from '@/hooks/meetings/useMeetingPages';
import { useStartMeeting } from '@/hooks/meetings/useStartMeeting';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';
import { OfflineBar } from '../shell/OfflineBar';
import { PagedList } from '../shell/PagedList';
import { TabTitleBar } from '../shell/TabTitleBar';

interface MeetingListViewProps {
  /** The meeting that is open beside the list, when wide. */
  selectedId?: string;
}

const views = ['upcoming', 'past'] as const;

/** My upcoming and past meetings, and the two ways to make one. */
export function MeetingListView({ selectedId }: MeetingListViewProps): ReactElement {
  const { t } = useTranslation(['meetings', 'shell']);
  const styles = useStyles();
  const goTo = useGoTo();
  const today = useToday();
  const { start, busy } = useStartMeeting();
  const [view, setView] = useState<MeetingQuery['view']>('upcoming');
  // Both are fetched, so that either can be read offline.
  const request = { upcoming: useMeetingPages('upcoming'), past: useMeetingPages('past') }[view];

  const options = views.map((value) => ({ value, label: t(`list.${value}`) }));
  return (
    <View style={styles.pane}>
      <TabTitleBar title={t('shell:titles.Meetings')} />
      <View style={styles.actions}>
        <Button compact variant="inverse" icon="videocam" label={t('startNow')} busy={busy} onPress={start} />
        <Button
          compact
          variant="secondary"
          icon="calendar-outline"
          label={t('schedule')}
          onPress={() => goTo('NewMeeting')}
        />
      </View>
      <UnderlinedTabs label={t('list.label')} options={options} value={view} onChange={setView} />
      <OfflineBar />
      <PagedList
        key={view}
        request={request}
        renderItem={({ item }) => (
          <MeetingRow
            meeting={item}
            today={today}
            current={item.id === selectedId}
            onPress={() => goTo('Meeting', { meetingId: item.id })}
          />
        )}
        moreLabel={t('list.more')}
        empty={{ icon: 'videocam-outline', message: t(`list.empty.${view}`), detail: t(`list.emptyDetail.${view}`) }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pane: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingHorizontal: space.lg },
}));
