import type { Person } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { PersonChoice } from '@/components/staff/PersonChoice';
import { useMe } from '@/hooks/session/useMe';
import { useColleagues } from '@/hooks/session/usePeople';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { type Removal, useStaff } from '@/hooks/staff/useStaff';
import { notify } from '@/utils/notify';

interface RemovalSheetProps {
  person: Person;
  how: Removal;
  onClose: () => void;
}

/** Says what removing someone does, and asks who takes over from them. */
export function RemovalSheet({ person, how, onClose }: RemovalSheetProps): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'removal' });
  const goTo = useGoTo();
  const { remove } = useStaff();
  const [heirId, setHeirId] = useState<string | null>(null);
  const heir = useColleagues().get(heirId ?? '');
  const answersMain = useMe()?.organisation.mainNumberUserId === person.id;
  const { id, displayName: name, businessNumber } = person;
  const freeNumber = Boolean(heir?.businessNumber);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => remove(id, how, { heirId, freeNumber }),
    onSuccess() {
      notify(t(`${how}.done`, { name }));
      onClose();
      if (how === 'deleted') goTo('Users');
    },
  });

  const words = { heir: heir?.displayName ?? '', number: formatNumber(businessNumber ?? '') };
  const toHeir = freeNumber ? 'keepsOwn' : 'inherits';
  const consequences = [
    businessNumber && t(heir ? toHeir : 'freed', words),
    answersMain && t(heir ? 'answers' : 'unanswered', words),
    how === 'deleted' && t(heir ? 'records' : 'recordsLost', words),
  ].filter(Boolean);
  return (
    <Sheet visible title={t(`${how}.title`, { name })} onClose={onClose}>
      <Text tone="secondary">{t(`${how}.message`)}</Text>
      {consequences.length > 0 && (
        <>
          <PersonChoice label={t('heir')} value={heirId} exceptId={id} onChange={setHeirId} />
          <Notice kind={heir ? 'info' : 'warning'} message={consequences.join(' ')} />
        </>
      )}
      <Notice kind="error" message={error ? describeFailure(error) : undefined} />
      <Button variant="danger" label={t(`${how}.action`)} busy={isPending} onPress={() => mutate()} />
    </Sheet>
  );
}
