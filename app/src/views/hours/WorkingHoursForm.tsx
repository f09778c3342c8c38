import { limits, type MyDuty, routes, type Shift } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SelectField } from '@/components/common/SelectField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { DaysOffEditor } from '@/components/hours/DaysOffEditor';
import { SaveFoot } from '@/components/hours/SaveFoot';
import { WeekEditor } from '@/components/hours/WeekEditor';
import { PersonChoice } from '@/components/staff/PersonChoice';
import { useHoursForm } from '@/hooks/hours/useHoursForm';
import { useFeature } from '@/hooks/session/useFeature';
import { useRequest } from '@/hooks/session/useRequest';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useTimeZones } from '@/hooks/settings/useTimeZones';
import { AlwaysThroughSection } from './AlwaysThroughSection';
import { DutyLine } from './DutyLine';

interface WorkingHoursFormProps {
  duty: MyDuty;
}

/** My week and my days off, and what happens to work while I am away from it. */
export function WorkingHoursForm({ duty }: WorkingHoursFormProps): ReactElement {
  const { t } = useTranslation('hours');
  const myId = useMyId();
  const hasTexts = useFeature('sms');
  const zones = useTimeZones(duty.hours.timeZone);
  const usual = useRequest(routes.getUsualHours, undefined, { staleTime: 0 }).data?.shifts ?? [];
  const { form, ...submission } = useHoursForm(duty);
  const { control, formState } = form;
  const shifts = useController({ control, name: 'shifts' }).field;
  const followsUsual = useController({ control, name: 'followsUsual' }).field;
  const daysOff = useController({ control, name: 'daysOff' }).field;
  const cover = useController({ control, name: 'coverUserId' }).field;
  const allowUrgent = useController({ control, name: 'allowUrgent' }).field;
  const passes = useController({ control, name: 'alwaysThrough' }).field;
  function setWeek(week: Shift[], isUsual = false): void {
    shifts.onChange(week);
    followsUsual.onChange(isUsual);
  }
  return (
    <>
      <FormScroll>
        <DutyLine />
        {usual.length > 0 && <Notice message={t(followsUsual.value ? 'usual.following' : 'usual.own')} />}
        {usual.length > 0 && !followsUsual.value && (
          <Button variant="secondary" label={t('usual.back')} onPress={() => setWeek(usual, true)} />
        )}
        <Section title={t('week.title')}>
          <WeekEditor week={shifts.value} onChange={setWeek} />
        </Section>
        <SelectField control={control} name="timeZone" label={t('zone.label')} options={zones} />
        <Section title={t('daysOff.title')}>
          <DaysOffEditor
            spells={daysOff.value}
            holidays={duty.holidays}
            addLabel={t('daysOff.add')}
            onChange={daysOff.onChange}
          />
        </Section>
        <Section title={t('away.title')}>
          <Text variant="small" tone="secondary">
            {t('away.coverDetail')}
          </Text>
          <PersonChoice label={t('away.cover')} value={cover.value} onChange={cover.onChange} exceptId={myId} />
          <SwitchRow
            icon="alert-circle-outline"
            label={t('away.allowUrgent')}
            detail={t('away.allowUrgentDetail', { count: limits.urgentPerDay })}
            value={allowUrgent.value}
            onChange={allowUrgent.onChange}
          />
        </Section>
        {hasTexts && (
          <FormField
            multiline
            control={control}
            name="autoReply"
            label={t('away.autoReply')}
            hint={t('away.autoReplyHint')}
          />
        )}
        <AlwaysThroughSection passes={passes.value} onChange={passes.onChange} />
      </FormScroll>
      <SaveFoot {...submission} invalid={Object.keys(formState.errors).length > 0} />
    </>
  );
}
