import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RoomDetails } from '@/hooks/rooms/useRoomForm';
import { FormField } from '../common/FormField';

interface RoomFieldsProps {
  control: Control<RoomDetails>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

/** A room's name and description, for creating it and for editing it. */
export function RoomFields({ control, autoFocus, onSubmit }: RoomFieldsProps): ReactElement {
  const { t } = useTranslation('conversations');
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('room.name')}
        autoComplete="off"
        autoFocus={autoFocus}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <FormField
        control={control}
        name="description"
        label={t('room.description')}
        hint={t('room.descriptionHint')}
        multiline
      />
    </>
  );
}
