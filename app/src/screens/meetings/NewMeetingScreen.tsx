import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { ScreenTop } from '@/views/shell/ScreenTop';
import { MeetingFormView } from '@/views/meetings/MeetingFormView';

/** Schedules a meeting. It leads to that meeting, or back to the conversation from which it was opened. */
export function NewMeetingScreen({ route }: ScreenProps<'NewMeeting' | 'ConversationMeeting'>): ReactElement {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const goTo = useGoTo();
  const conversationId = route.params?.conversationId;
  function leave(meetingId: string): void {
    if (conversationId) goTo('Conversation', { conversationId });
    else navigation.dispatch(StackActions.replace('Meeting', { meetingId }));
  }
  return (
    <Page>
      <ScreenTop title={t('titles.NewMeeting')} />
      <MeetingFormView conversationId={conversationId} onSaved={leave} />
    </Page>
  );
}
