import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { usePresence } from '@/hooks/presence/usePresence';
import { useEngine, useMyId } from '@/hooks/session/useWorkspace';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';
import { ScreenLink } from '../settings/ScreenLink';
import { DutyLine } from '../hours/DutyLine';
import { StatusRow } from './StatusRow';

/** What colleagues see beside my name, on whichever device I set it. */
export function AvailabilitySection(): ReactElement {
  const { t } = useTranslation(['people', 'hours']);
  const { link } = useEngine();
  const mine = usePresence(useMyId());
  const [presence, choose] = useSavedChoice<string>('presence', mine?.presence ?? 'offline', (choice) =>
    link.ask('presence:set', { presence: choice === 'busy' ? 'busy' : 'available' }),
  );
  return (
    <Section title={t('availability.title')}>
      <DutyLine />
      <ScreenLink to="WorkingHours" icon="time-outline" detail={t('hours:summary')} />
      <StatusRow status={mine?.status} />
      {mine?.onDuty !== false && (
        <RadioChoices
          label={t('availability.title')}
          value={presence}
          onChange={choose}
          options={[
            { value: 'available', label: t('presence.available'), icon: 'checkmark-circle-outline' },
            {
              value: 'busy',
              label: t('presence.busy'),
              detail: t('availability.busyDetail'),
              icon: 'remove-circle-outline',
            },
          ]}
        />
      )}
    </Section>
  );
}
