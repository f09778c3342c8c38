import { mayPostInRoom } from '@bpc/protocol';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { FormFoot } from '@/components/common/FormFoot';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { SelectField } from '@/components/common/SelectField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { StartField } from '@/components/meetings/StartField';
import { type MeetingFormSource, useMeetingForm } from '@/hooks/meetings/useMeetingForm';
import { useConversations } from '@/hooks/messaging/useConversations';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useFeature } from '@/hooks/session/useFeature';
import { useMyId } from '@/hooks/session/useWorkspace';
import { CapacityNote } from './CapacityNote';
import { InviteesField } from './InviteesField';
import { OffDutyThen } from './OffDutyThen';

interface MeetingFormViewProps extends MeetingFormSource {
  onSaved: (meetingId: string) => void;
}

/** Schedules a meeting, or edits one. */
export function MeetingFormView({ onSaved, ...source }: MeetingFormViewProps): ReactElement {
  const { t } = useTranslation(['meetings', 'common']);
  const myId = useMyId();
  const mayRecord = useFeature('recording');
  const titleOf = useConversationTitle();
  const { form, savedId, submit, busy, failure } = useMeetingForm(source);
  const { control, formState } = form;
  const recording = useController({ control, name: 'recordingEnabled' }).field;
  const places = useConversations()
    .filter((place) => place.id === source.conversationId || (!place.archived && mayPostInRoom(place, myId)))
    .map((place) => ({ value: place.id, label: titleOf(place) }));
  useDiscardGuard(formState.isDirty && !savedId, { title: t('form.discard') });
  // After a render, by which the discard guard is down.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedId) leave(savedId);
  }, [savedId]);
  const isInvalid = Object.keys(formState.errors).length > 0;
  return (
    <>
      <FormScroll>
        <FormField
          control={control}
          name="title"
          label={t('form.title')}
          autoFocus={!source.meeting}
          onSubmitEditing={submit}
        />
        <StartField control={control} />
        <FormField control={control} name="durationMin" label={t('form.duration')} inputMode="numeric" />
        <InviteesField control={control} />
        <OffDutyThen control={control} />
        <FormField
          control={control}
          name="guestEmails"
          label={t('form.guests')}
          hint={t('form.guestsHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {!source.meeting && (
          <SelectField
            control={control}
            name="conversationId"
            label={t('form.conversation')}
            options={[{ value: '', label: t('form.nowhere') }, ...places]}
          />
        )}
        {mayRecord && (
          <SwitchRow
            label={t('form.record')}
            detail={t('detail.willRecord')}
            value={recording.value}
            onChange={recording.onChange}
          />
        )}
        <CapacityNote />
      </FormScroll>
      <FormFoot width="form">
        <Notice kind="error" message={isInvalid ? t('form.needsCorrecting') : failure} />
        <Button label={t(source.meeting ? 'common:save' : 'schedule')} busy={busy} onPress={submit} />
      </FormFoot>
    </>
  );
}
