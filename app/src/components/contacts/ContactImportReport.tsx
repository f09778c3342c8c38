import type { ContactImport, RowNote } from '@bpc/protocol';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { unbroken } from '@/utils/unbroken';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ReportList } from '../common/ReportList';
import { Section } from '../common/Section';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';

interface ContactImportReportProps {
  fileName: string;
  result: ContactImport;
  preview: boolean;
  onChangeColumns?: () => void;
}

/** A line may be the first of its kind, and then stands under a heading. */
type Line = ComponentProps<typeof SettingRow> & { heading?: string };

const headed = (heading: string, lines: Line[]): Line[] =>
  lines.map((line, index) => (index === 0 ? { ...line, heading } : line));

/** What an import of contacts will do, or did: the totals, some new contacts, then each fault with its cause. */
export function ContactImportReport(props: ContactImportReportProps): ReactElement {
  const { fileName, result, preview, onChangeColumns } = props;
  const { t } = useTranslation('contactFiles');
  const styles = useStyles();
  const faults = (heading: string, notes: RowNote[], count: number, danger: boolean): Line[] =>
    headed(
      count > notes.length ? t('listedPart', { heading, total: notes.length }) : heading,
      notes.map(({ row, reason }) => ({
        danger,
        icon: 'alert-circle-outline',
        label: t(`place.${result.format}`, { row }),
        detail: reason,
      })),
    );
  const examples = (preview ? result.examples : []).map(({ name, company, numbers }): Line => {
    const detail = joinFacts([company !== name && company, ...numbers.map(unbroken)]);
    return { icon: 'person-add-outline', label: name, detail };
  });
  const lines = [
    ...headed(t('examples'), examples),
    ...faults(t('skippedHeading'), result.skipped, result.skippedCount, true),
    ...faults(t('leftOutHeading'), result.leftOut, result.leftOutCount, false),
  ];
  const unread = result.columns.flatMap(({ heading, example, role }) => (role === 'none' && example && heading) || []);
  const totals = [
    [preview ? 'toUpdate' : 'updated', result.updated],
    ['unchanged', result.unchanged],
    ['leftOut', result.leftOutCount],
    ['skipped', result.skippedCount],
  ] as const;
  return (
    <ReportList
      title={t(preview ? 'toAdd' : 'added', { total: result.added })}
      lines={lines}
      renderLine={({ heading, ...row }) =>
        heading ? (
          <Section title={heading}>
            <SettingRow {...row} />
          </Section>
        ) : (
          <SettingRow {...row} />
        )
      }
    >
      <Text tone="secondary">{fileName}</Text>
      <Notice kind="warning" message={result.doubt ?? undefined} />
      {totals.map(
        ([key, total]) =>
          total > 0 && (
            <Text key={key} tone={key === 'skipped' ? 'danger' : 'secondary'}>
              {t(key, { total })}
            </Text>
          ),
      )}
      {unread.length > 0 && (
        <Text tone="secondary" numberOfLines={3}>
          {t('columns.unread', { columns: unread.join(', ') })}
        </Text>
      )}
      {onChangeColumns && (
        <View style={styles.action}>
          <Button compact variant="secondary" label={t('columns.change')} onPress={onChangeColumns} />
        </View>
      )}
    </ReportList>
  );
}

const useStyles = makeStyles(() => ({ action: { flexDirection: 'row' } }));
