import { isGone, type Person } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { type Removal, useStaff } from '@/hooks/staff/useStaff';
import { RemovalSheet } from './RemovalSheet';

interface LeavingSectionProps {
  person: Person;
}

/** Deactivates, reactivates or deletes a colleague. */
export function LeavingSection({ person }: LeavingSectionProps): ReactElement {
  const { t } = useTranslation('staff');
  const { reactivate } = useStaff();
  const [asking, setAsking] = useState<Removal>();
  const rowFor = (how: Removal): { label: string; detail: string; onPress: () => void } => ({
    label: t(`removal.${how}.action`),
    detail: t(`removal.${how}.summary`),
    onPress: () => setAsking(how),
  });
  return (
    <Section title={t('person.leaving')}>
      {isGone(person) ? (
        <SettingRow
          icon="play-circle-outline"
          label={t('person.reactivate')}
          detail={t('person.reactivateDetail')}
          onPress={() => void reactivate(person.id).catch(notifyFailure)}
        />
      ) : (
        <SettingRow icon="pause-circle-outline" {...rowFor('deactivated')} />
      )}
      <SettingRow danger icon="trash-outline" {...rowFor('deleted')} />
      {asking && <RemovalSheet person={person} how={asking} onClose={() => setAsking(undefined)} />}
    </Section>
  );
}
