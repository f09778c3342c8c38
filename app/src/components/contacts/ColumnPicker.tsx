import { type ColumnRole, columnRoles, type ContactImport } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChoices } from '../common/RadioChoices';
import { ReportList } from '../common/ReportList';
import { SettingRow } from '../common/SettingRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface ColumnPickerProps {
  columns: ContactImport['columns'];
  roles: ColumnRole[];
  onChange: (roles: ColumnRole[]) => void;
}

/** Lets a person say what each column of a CSV file holds, beside an example from it. */
export function ColumnPicker({ columns, roles, onChange }: ColumnPickerProps): ReactElement {
  const { t } = useTranslation('contactFiles');
  const [asked, setAsked] = useState({ index: 0, open: false });
  const close = (): void => setAsked({ ...asked, open: false });
  const nameOf = (index: number): string => columns[index]?.heading || t('columns.numbered', { number: index + 1 });
  function pick(picked: ColumnRole): void {
    onChange(roles.map((role, index) => (index === asked.index ? picked : role)));
    close();
  }
  return (
    <>
      <ReportList
        title={t('columns.title')}
        lines={columns}
        renderLine={({ example }, index) => (
          <SettingRow
            chevron
            label={nameOf(index)}
            detail={example}
            trailing={
              <Text tone={roles[index] === 'none' ? 'secondary' : 'accent'}>
                {t(`roles.${roles[index] ?? 'none'}`)}
              </Text>
            }
            onPress={() => setAsked({ index, open: true })}
          />
        )}
      >
        <Text tone="secondary">{t('columns.needs')}</Text>
      </ReportList>
      <Sheet visible={asked.open} title={nameOf(asked.index)} onClose={close}>
        <RadioChoices
          label={nameOf(asked.index)}
          options={columnRoles.map((value) => ({ value, label: t(`roles.${value}`) }))}
          value={roles[asked.index] ?? 'none'}
          onChange={pick}
        />
      </Sheet>
    </>
  );
}
