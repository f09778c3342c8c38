import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { largeText, makeStyles } from '@/theme';
import { AdminPage } from '@/views/admin/AdminPage';
import { UsersView } from '@/views/staff/UsersView';

/** Everyone in the organisation, and the ways to add more. */
export function UsersScreen(): ReactElement {
  const { t } = useTranslation(['staff', 'shell']);
  const styles = useStyles();
  const goTo = useGoTo();
  // At a large text size the words would leave no room for the title.
  const actions = largeText ? (
    <>
      <IconButton icon="cloud-upload-outline" label={t('users.import')} onPress={() => goTo('ImportPeople')} />
      <IconButton icon="person-add-outline" label={t('users.invite')} onPress={() => goTo('InvitePeople')} />
    </>
  ) : (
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
