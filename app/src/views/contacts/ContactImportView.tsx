import { type ColumnRole, type ContactImport, describesContacts } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormFoot } from '@/components/common/FormFoot';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { ColumnPicker } from '@/components/contacts/ColumnPicker';
import { ContactImportGuide } from '@/components/contacts/ContactImportGuide';
import { ContactImportReport } from '@/components/contacts/ContactImportReport';
import { useContactImport } from '@/hooks/contacts/useContactImport';

interface ContactImportViewProps {
  onDone: () => void;
}

/** From choosing a file of contacts, through its columns and its preview, to the report. */
export function ContactImportView({ onDone }: ContactImportViewProps): ReactElement {
  const { t } = useTranslation(['contactFiles', 'staff']);
  const { outcome, choose, previewWith, submit, busy, failure, percent } = useContactImport();
  // The choices belong to one answer, so the next answer closes the picker.
  const [edit, setEdit] = useState<{ of: ContactImport; roles: ColumnRole[] }>();
  const result = outcome?.result;
  const isEditing = edit !== undefined && edit.of === result;
  const roles = isEditing ? edit.roles : (result?.columns.map(({ role }) => role) ?? []);
  const hasColumns = outcome?.preview && result?.format === 'csv';
  const isPicking = hasColumns && (isEditing || !describesContacts(roles));
  const count = outcome?.preview && !isPicking ? outcome.result.added + outcome.result.updated : 0;
  const setRoles = (next: ColumnRole[]): void => setEdit(result && { of: result, roles: next });
  return (
    <>
      {!outcome && <ContactImportGuide />}
      {isPicking && <ColumnPicker columns={result.columns} roles={roles} onChange={setRoles} />}
      {outcome && !isPicking && (
        <ContactImportReport
          fileName={outcome.file.name}
          result={outcome.result}
          preview={outcome.preview}
          onChangeColumns={hasColumns && !busy ? () => setRoles(roles) : undefined}
        />
      )}
      <FormFoot>
        <Notice kind="error" message={failure && count > 0 ? `${failure} ${t('safeToRepeat')}` : failure} />
        {busy === 'importing' && (
          <>
            <Text variant="small" tone="secondary">
              {percent === undefined ? t('checking') : t('saving', { percent })}
            </Text>
            <ProgressBar label={t('progress')} percent={percent ?? 0} />
          </>
        )}
        {isPicking && (
          <Button
            label={t('columns.apply')}
            busy={busy === 'reading'}
            disabled={!describesContacts(roles)}
            onPress={() => previewWith(roles)}
          />
        )}
        {count > 0 && <Button label={t('submit', { count })} busy={busy === 'importing'} onPress={submit} />}
        {outcome?.preview === false && <Button label={t('staff:import.done')} onPress={onDone} />}
        <Button
          variant={outcome ? 'secondary' : 'primary'}
          label={t(outcome ? 'staff:import.chooseAnother' : 'staff:import.choose')}
          busy={!outcome && busy === 'reading'}
          disabled={outcome && busy !== undefined}
          onPress={choose}
        />
      </FormFoot>
    </>
  );
}
