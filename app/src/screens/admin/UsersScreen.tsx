import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';
import { AdminPage } from '@/views/admin/AdminPage';
import { UsersView } from '@/views/staff/UsersView';

/** Everyone in the organisation, and the ways to add more. */
export function UsersScreen(): ReactElement {
  const { t } = useTranslation(['staff', 'shell']);
  const styles = useStyles();
  const goTo = useGoTo();
  const actions = (
    <View style={styles.actions}>
      <Button compact variant="secondary" label={t('users.import')} onPress={() => goTo('ImportPeople')} />
      <Button compact label={t('users.invite')} onPress={() => goTo('InvitePeople')} />
    </View>
  );
  return (
    <AdminPage title={t('shell:titles.Users')} actions={actions}>
      <UsersView />
    </AdminPage>
  );
}

const useStyles = makeStyles(({ space }) => ({ actions: { flexDirection: 'row', gap: space.sm } }));
