import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormFoot } from '@/components/common/FormFoot';
import { Notice } from '@/components/common/Notice';
import { ImportGuide } from '@/components/staff/ImportGuide';
import { ImportReport } from '@/components/staff/ImportReport';
import { usePeopleImport } from '@/hooks/staff/usePeopleImport';
import { ImportedLinks } from './ImportedLinks';

/** From choosing a file, through its preview, to the new people's links. */
export function ImportView(): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'import' });
  const { outcome, choose, submit, busy, failure } = usePeopleImport();
  const count = outcome?.result.added.length ?? 0;
  return (
    <>
      {outcome ? <ImportReport fileName={outcome.file.name} {...outcome} /> : <ImportGuide />}
      <FormFoot>
        <Notice kind="error" message={failure} />
        {outcome?.preview === false ? (
          <ImportedLinks invitations={outcome.result.invitations} />
        ) : (
          <>
            {count > 0 && <Button label={t('submit', { count })} busy={busy === 'importing'} onPress={submit} />}
            <Button
              variant={count > 0 ? 'secondary' : 'primary'}
              label={t(outcome ? 'chooseAnother' : 'choose')}
              busy={busy === 'reading'}
              disabled={busy === 'importing'}
              onPress={choose}
            />
          </>
        )}
      </FormFoot>
    </>
  );
}
