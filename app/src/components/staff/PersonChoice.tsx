import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColleagues } from '@/hooks/session/usePeople';
import { SettingRow } from '../common/SettingRow';
import { Sheet } from '../common/Sheet';
import { StaffList } from './StaffList';
import { StaffRow } from './StaffRow';

interface PersonChoiceProps {
  label: string;
  /** Null for nobody. */
  value: string | null;
  onChange: (id: string | null) => void;
  exceptId?: string;
}

/** A row that names one colleague, or nobody, and opens a list to choose from. */
export function PersonChoice({ label, value, onChange, exceptId }: PersonChoiceProps): ReactElement {
  const { t } = useTranslation('staff');
  const [open, setOpen] = useState(false);
  const colleagues = useColleagues();
  const people = useMemo(() => [...colleagues.values()].filter(({ id }) => id !== exceptId), [colleagues, exceptId]);
  function pick(id: string | null): void {
    setOpen(false);
    onChange(id);
  }
  return (
    <>
      <SettingRow
        chevron
        icon="person-outline"
        label={label}
        detail={colleagues.get(value ?? '')?.displayName ?? t('nobody')}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} title={label} onClose={() => setOpen(false)}>
        <StaffList
          people={people}
          header={<SettingRow icon="remove-circle-outline" label={t('nobody')} onPress={() => pick(null)} />}
          renderPerson={(person) => <StaffRow person={person} onPress={() => pick(person.id)} />}
        />
      </Sheet>
    </>
  );
}
