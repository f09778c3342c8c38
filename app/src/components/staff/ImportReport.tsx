import type { PeopleImport } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { makeStyles } from '@/theme';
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
  const styles = useStyles();
  const { added, existing, skipped, ignoredColumns } = result;
  const lines = useMemo(() => [...skipped, ...added], [skipped, added]);
  const header = (
    <View style={styles.totals}>
      <Text role="heading" aria-level={2} variant="heading">
        {t(preview ? 'import.toAdd' : 'import.added', { total: added.length })}
      </Text>
      <Text tone="secondary">{fileName}</Text>
      {existing.length > 0 && <Text tone="secondary">{t('import.existing', { total: existing.length })}</Text>}
      {ignoredColumns.length > 0 && (
        <Text tone="secondary">{t('import.ignored', { columns: ignoredColumns.join(', ') })}</Text>
      )}
      {skipped.length > 0 && <Text tone="danger">{t('import.skipped', { total: skipped.length })}</Text>}
    </View>
  );
  return (
    <FlatList
      focusable
      data={lines}
      windowSize={5}
      initialNumToRender={16}
      keyExtractor={({ row }) => String(row)}
      contentContainerStyle={styles.column}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        'reason' in item ? (
          <SettingRow danger icon="alert-circle-outline" label={t('import.row', item)} detail={item.reason} />
        ) : (
          <SettingRow
            icon={preview ? 'person-add-outline' : 'checkmark'}
            label={item.displayName}
            detail={[item.email, item.role === 'admin' && t('marks.admin'), formatNumber(item.businessNumber ?? '')]
              .filter(Boolean)
              .join(' · ')}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { width: '100%', maxWidth: size.column + 2 * space.lg, alignSelf: 'center', padding: space.lg },
  totals: { gap: space.xs, paddingVertical: space.sm },
}));
