import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '@/hooks/shell/useLayout';
import { Sheet } from '../common/Sheet';
import { PeoplePicker, type PeoplePickerProps } from '../conversations/PeoplePicker';

interface AddPeopleSheetProps extends Pick<
  PeoplePickerProps,
  'people' | 'pickedIds' | 'onChange' | 'placeholder' | 'children'
> {
  visible: boolean;
  onClose: () => void;
}

/** The people picker in a sheet, for a room's members. */
export function AddPeopleSheet({ visible, onClose, ...picker }: AddPeopleSheetProps): ReactElement {
  const { t } = useTranslation('conversations');
  const { wide } = useLayout();
  const limit = limits.membersPerRequest;
  const fullMessage = picker.pickedIds.length >= limit ? t('picker.full', { limit }) : undefined;
  return (
    <Sheet tall visible={visible} title={t('picker.title')} onClose={onClose}>
      <PeoplePicker {...picker} fullMessage={fullMessage} autoFocus={wide} />
    </Sheet>
  );
}
