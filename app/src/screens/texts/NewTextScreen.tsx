import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { useCanSend } from '@/hooks/lines/useCanSend';
import { useFeature } from '@/hooks/session/useFeature';
import { NoNumberNote } from '@/views/lines/NoNumberNote';
import { SearchPage } from '@/views/shell/SearchPage';
import { RecipientPicker } from '@/views/texts/RecipientPicker';

/** Chooses whom to text, and gives way to their thread. */
export function NewTextScreen(): ReactElement {
  const { t } = useTranslation(['texts', 'lines']);
  const navigation = useNavigation();
  const offered = useFeature('sms');
  const canSend = useCanSend('sms');
  const open = (number: string): void => navigation.dispatch(StackActions.replace('TextThread', { with: number }));
  return (
    <SearchPage title={t('new')}>
      <NoNumberNote channel="sms" />
      {canSend && <RecipientPicker onPick={open} />}
      {!offered && <EmptyState message={t('lines:neutral')} />}
    </SearchPage>
  );
}
