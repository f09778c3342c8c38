import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { FormFoot } from '../common/FormFoot';
import { Notice } from '../common/Notice';

interface SaveFootProps {
  submit: () => void;
  busy: boolean;
  failure?: string;
  /** A field has an error, which may be scrolled out of sight. */
  invalid: boolean;
}

/** The Save button under a form of hours. */
export function SaveFoot({ submit, busy, failure, invalid }: SaveFootProps): ReactElement {
  const { t } = useTranslation(['hours', 'common']);
  return (
    <FormFoot width="form">
      <Notice kind="error" message={invalid ? t('incomplete') : failure} />
      <Button label={t('common:save')} busy={busy} onPress={submit} />
    </FormFoot>
  );
}
