import { isGone, type Person } from '@bpc/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { UnderlinedTabs } from '@/components/common/UnderlinedTabs';
import { StaffList } from '@/components/staff/StaffList';
import { StaffRow } from '@/components/staff/StaffRow';
import { usePeople } from '@/hooks/session/usePeople';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';
import { PeoplePlaceholder } from './PeoplePlaceholder';

const filters = {
  everyone: ({ account }) => account !== 'deleted',
  admins: (person) => person.role === 'admin' && !isGone(person),
  invited: ({ account }) => account === 'invited',
  deactivated: ({ account }) => account === 'deactivated',
} satisfies Record<string, (person: Person) => boolean>;
type Filter = keyof typeof filters;

/** The organisation's people, each leading to their own screen. */
export function UsersView(): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'users' });
  const styles = useStyles();
  const goTo = useGoTo();
  const everyone = usePeople();
  const [filter, setFilter] = useState<Filter>('everyone');
  const people = useMemo(() => [...everyone.values()].filter(filters[filter]), [everyone, filter]);
  const options = (Object.keys(filters) as Filter[]).map((value) => ({ value, label: t(`tabs.${value}`) }));
  const total = (
    <Text variant="small" tone="secondary" style={styles.total}>
      {t('count', { count: people.length })}
    </Text>
  );
  return (
    <StaffList
      people={people}
      filters={<UnderlinedTabs snug label={t('filter')} options={options} value={filter} onChange={setFilter} />}
      header={people.length > 0 ? total : undefined}
      empty={<PeoplePlaceholder message={t(`empty.${filter}`)} />}
      renderPerson={(person) => <StaffRow person={person} onPress={() => goTo('Person', { userId: person.id })} />}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ total: { paddingTop: space.md, paddingBottom: space.xs } }));
