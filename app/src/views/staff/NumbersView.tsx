import type { Person } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { Section } from '@/components/common/Section';
import { NumberRow } from '@/components/staff/NumberRow';
import { NumberSheet } from '@/components/staff/NumberSheet';
import { PersonChoice } from '@/components/staff/PersonChoice';
import { StaffList } from '@/components/staff/StaffList';
import { StaffRow } from '@/components/staff/StaffRow';
import { useMe } from '@/hooks/session/useMe';
import { useColleagues } from '@/hooks/session/usePeople';
import { useStaff } from '@/hooks/staff/useStaff';
import { makeStyles } from '@/theme';
import { PeoplePlaceholder } from './PeoplePlaceholder';

/** The main number and who answers it, above everyone's own numbers. */
export function NumbersView(): ReactElement {
  const { t } = useTranslation('staff');
  const styles = useStyles();
  const { update, setMainNumber } = useStaff();
  const { mainNumber = null, mainNumberUserId = null } = useMe()?.organisation ?? {};
  const colleagues = useColleagues();
  const people = useMemo(() => [...colleagues.values()], [colleagues]);
  const [editing, setEditing] = useState<Person>();
  const header = (
    <View style={styles.top}>
      <Section title={t('numbers.organisation')}>
        <NumberRow label={t('numbers.main')} number={mainNumber} onSave={(number) => setMainNumber({ number })} />
        {mainNumber && (
          <PersonChoice
            label={t('numbers.answerer')}
            value={mainNumberUserId}
            onChange={(userId) => void setMainNumber({ userId }).catch(notifyFailure)}
          />
        )}
      </Section>
      <Section title={t('numbers.people')}>{null}</Section>
    </View>
  );
  return (
    <>
      <StaffList
        people={people}
        header={header}
        empty={<PeoplePlaceholder message={t('users.empty.everyone')} />}
        renderPerson={(person) => (
          <StaffRow
            person={person}
            detail={person.businessNumber ? formatNumber(person.businessNumber) : t('numbers.none')}
            onPress={() => setEditing(person)}
          />
        )}
      />
      {editing && (
        <NumberSheet
          title={t('numbers.ownOf', { name: editing.displayName })}
          number={editing.businessNumber}
          onSave={(businessNumber) => update(editing.id, { businessNumber })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ top: { gap: space.lg, paddingTop: space.lg } }));
