import type { PeopleImport } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/i18n/direction';
import { Notice } from '../common/Notice';
import { ReportList } from '../common/ReportList';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';

interface ImportReportProps {
  fileName: string;
  result: PeopleImport;
  preview: boolean;
}

/** What an import will do, or did: the totals, each skipped row with its cause, then each new person. */
export function ImportReport({ fileName, result, preview }: ImportReportProps): ReactElement {
  const { t } = useTranslation('staff');
  const { added, existing, skipped, ignoredColumns } = result;
  const lines = useMemo(() => [...skipped, ...added], [skipped, added]);
  return (
    <ReportList
      title={t(preview ? 'import.toAdd' : 'import.added', { total: added.length })}
      lines={lines}
      renderLine={(item) =>
        'reason' in item ? (
          <SettingRow danger icon="alert-circle-outline" label={t('import.row', item)} detail={item.reason} />
        ) : (
          <SettingRow
            icon={preview ? 'person-add-outline' : 'checkmark'}
            label={item.displayName}
            detail={joinFacts([
              item.email,
              item.role === 'admin' && t('marks.admin'),
              formatNumber(item.businessNumber ?? ''),
            ])}
          />
        )
      }
    >
      <Text tone="secondary">{fileName}</Text>
      <Notice kind="warning" message={result.doubt ?? undefined} />
      {existing.length > 0 && <Text tone="secondary">{t('import.existing', { total: existing.length })}</Text>}
      {ignoredColumns.length > 0 && (
        <Text tone="secondary">{t('import.ignored', { columns: ignoredColumns.join(', ') })}</Text>
      )}
      {skipped.length > 0 && <Text tone="danger">{t('import.skipped', { total: skipped.length })}</Text>}
    </ReportList>
  );
}
