import { type AlwaysThrough, alwaysThroughSchema, hoursSchema, type MyDuty, myDutySchema, routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import type { ApiClient } from '@/api/client';
import { notify } from '@/utils/notify';
import { useApi, useEngine } from '../session/useWorkspace';
import { useUpdateMe } from '../settings/useUpdateMe';
import { useSubmit } from '../shell/useSubmit';
import { markSaved, useFollowedForm } from './useFollowedForm';

const schema = hoursSchema
  .required()
  .extend(myDutySchema.pick({ followsUsual: true, allowUrgent: true, alwaysThrough: true }).shape);
const resolver = zodResolver(schema);

type HoursDraft = z.infer<typeof schema>;

function draftOf({ hours, followsUsual, allowUrgent, alwaysThrough }: MyDuty): HoursDraft {
  const { timeZone, shifts, daysOff = [], coverUserId = null, autoReply } = hours;
  return {
    timeZone,
    shifts,
    daysOff,
    coverUserId,
    autoReply: autoReply ?? '',
    followsUsual,
    allowUrgent,
    alwaysThrough,
  };
}

async function savePasses(api: ApiClient, before: AlwaysThrough, after: AlwaysThrough): Promise<void> {
  for (const kind of alwaysThroughSchema.keyof().options) {
    for (const id of before[kind].filter((old) => !after[kind].includes(old))) {
      await api.call(routes.stopLettingThrough, { params: { kind, id } });
    }
    for (const id of after[kind].filter((added) => !before[kind].includes(added))) {
      await api.call(routes.letThrough, { params: { kind, id } });
    }
  }
}

interface HoursForm extends ReturnType<typeof useSubmit> {
  form: UseFormReturn<HoursDraft>;
}

/** All that I set about my duty. Each request of a save can be repeated, so a failed one is simply tried again. */
export function useHoursForm(duty: MyDuty): HoursForm {
  const { t } = useTranslation('hours');
  const api = useApi();
  const engine = useEngine();
  const updateMe = useUpdateMe();
  const saved = useMemo(() => draftOf(duty), [duty]);
  const form = useForm({ resolver, defaultValues: saved });
  useFollowedForm(form, saved);
  const submission = useSubmit(form, async ({ followsUsual, allowUrgent, alwaysThrough, ...hours }) => {
    const sent = form.getValues();
    const { timeZone, daysOff, coverUserId, autoReply } = hours;
    if (!followsUsual) await api.call(routes.setHours, { body: hours });
    if (followsUsual && !saved.followsUsual) await api.call(routes.followUsualHours);
    if (followsUsual && timeZone !== saved.timeZone) await updateMe({ timeZone });
    await savePasses(api, saved.alwaysThrough, alwaysThrough);
    engine.duty.apply(await api.call(routes.updateDuty, { body: { daysOff, coverUserId, autoReply, allowUrgent } }));
    markSaved(form, sent);
    notify(t('saved'));
  });
  return { form, ...submission };
}
