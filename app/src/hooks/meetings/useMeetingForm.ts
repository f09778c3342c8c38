import { emailField, limits, type Meeting, newMeetingSchema, routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { isFuture } from 'date-fns/isFuture';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useConversation } from '../messaging/useConversation';
import { useFeature } from '../session/useFeature';
import { useColleagues } from '../session/usePeople';
import { useApi, useMyId } from '../session/useWorkspace';
import { useSubmit } from '../shell/useSubmit';

const ns = 'meetings';
const { shape } = newMeetingSchema;

function readAddresses(typed: string, context: z.RefinementCtx): string[] {
  const addresses = typed.split(/[\s,;]+/).filter(Boolean);
  const text = addresses.find((address) => !emailField.safeParse(address).success);
  if (text) context.addIssue(t('form.notAnAddress', { ns, text }));
  else if (addresses.length > limits.meetingInvites)
    context.addIssue(t('form.tooMany', { ns, count: limits.meetingInvites }));
  return addresses;
}

const halfHourMs = 30 * 60_000;
/** The next half hour that leaves time to fill in the form. */
const likelyStart = (): Date => new Date(Math.ceil(Date.now() / halfHourMs + 0.5) * halfHourMs);

const formSchema = z.object({
  title: shape.title,
  startAt: z.date({ error: () => t('form.noStart', { ns }) }),
  durationMin: z.string().transform(Number).pipe(shape.durationMin.unwrap()),
  inviteeIds: shape.inviteeIds.unwrap(),
  guestEmails: z.string().transform(readAddresses),
  /** Empty for none. */
  conversationId: z.string(),
  recordingEnabled: z.boolean(),
});
type Typed = z.input<typeof formSchema>;
type Parsed = z.output<typeof formSchema>;
export type MeetingFormControl = Control<Typed, unknown, Parsed>;

export interface MeetingFormSource {
  /** The meeting to edit. Left out, a new one is scheduled. */
  meeting?: Meeting;
  conversationId?: string;
}

type MeetingForm = ReturnType<typeof useSubmit> & { form: UseFormReturn<Typed, unknown, Parsed>; savedId?: string };

/** The form that schedules a meeting or edits one. One for a direct chat starts with its people invited. */
export function useMeetingForm({ meeting, conversationId = '' }: MeetingFormSource): MeetingForm {
  const api = useApi();
  const myId = useMyId();
  const colleagues = useColleagues();
  const mayRecord = useFeature('recording');
  const partnerIds = useConversation(conversationId)?.memberIds ?? [];
  const [savedId, setSavedId] = useState<string>();
  const [ids] = useState(() => new Map<string, string>());
  const isKept = (start: Date): boolean => start.toISOString() === meeting?.startAt;
  const startAt = formSchema.shape.startAt.refine((start) => isFuture(start) || isKept(start), t('form.past', { ns }));
  const form = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(formSchema.extend({ startAt })),
    defaultValues: {
      title: meeting?.title ?? '',
      startAt: meeting ? new Date(meeting.startAt) : likelyStart(),
      durationMin: String(meeting?.durationMin ?? 30),
      inviteeIds: (meeting?.inviteeIds ?? partnerIds).filter((id) => id !== myId),
      guestEmails: meeting?.guestEmails.join(', ') ?? '',
      conversationId,
      recordingEnabled: meeting?.recordingEnabled ?? false,
    },
  });

  function save({ conversationId: chosen, ...values }: Parsed): Promise<Meeting> {
    const details = {
      ...values,
      startAt: values.startAt.toISOString(),
      // The server refuses anyone who has left since they were invited.
      inviteeIds: values.inviteeIds.filter((id) => colleagues.size === 0 || colleagues.has(id)),
      recordingEnabled: values.recordingEnabled && mayRecord,
    };
    if (meeting) return api.call(routes.updateMeeting, { params: { id: meeting.id }, body: details });
    // The same meeting asked for again keeps its id, so a lost reply cannot make a second one.
    const wish = JSON.stringify([details, chosen]);
    const id = ids.get(wish) ?? randomUUID();
    ids.set(wish, id);
    return api.call(routes.createMeeting, { body: { ...details, id, conversationId: chosen || undefined } });
  }
  return { form, savedId, ...useSubmit(form, async (values) => setSavedId((await save(values)).id)) };
}
