import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SettingRow } from '@/components/common/SettingRow';
import { useAuditLog } from '@/hooks/admin/useAuditLog';
import { useAuditSentence } from '@/hooks/admin/useAuditSentence';
import { makeStyles } from '@/theme';
import { fullTime } from '@/utils/listTime';
import { PagedList } from '../shell/PagedList';

/** What administrators and the operator have done, a sentence each. */
export function AuditLogView(): ReactElement {
  const { t } = useTranslation('audit');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const request = useAuditLog();
  const sentenceOf = useAuditSentence();

  return (
    <PagedList
      // Its rows hold no control, so the keyboard needs this to scroll it.
      tabIndex={0}
      request={request}
      contentContainerStyle={[styles.column, { marginBottom: bottom }]}
      renderItem={({ item }) => <SettingRow label={sentenceOf(item)} detail={fullTime(item.createdAt)} />}
      moreLabel={t('older')}
      empty={{ icon: 'receipt-outline', message: t('empty') }}
    />
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { flexGrow: 1, width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.lg },
}));
