import { graceEnd } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { useMe } from '@/hooks/session/useMe';
import { makeStyles } from '@/theme';
import { fullTime } from '@/utils/listTime';

/** Says that a payment is overdue, and until when the app goes on working. It cannot be closed. */
export function OverdueBanner(): ReactElement | null {
  const { t } = useTranslation('plans', { keyPrefix: 'overdue' });
  const styles = useStyles();
  const me = useMe();
  if (!me?.organisation.pastDueSince) return null;
  const date = fullTime(graceEnd(me.organisation.pastDueSince).toISOString());
  return (
    <View role="status" style={styles.place}>
      <Notice kind="warning" title={t('title')} message={t(me.user.role, { date })} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ place: { marginHorizontal: space.lg, marginVertical: space.sm } }));
