import { type Contact, routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { confirm } from '@/stores/confirmStore';
import { notify } from '@/utils/notify';
import { useApi } from '../session/useWorkspace';
import { useGoBack } from '../shell/useGoBack';

/** Asks, deletes the contact, and leaves its screen. */
export function useDeleteContact({ id, name }: Contact): () => void {
  const { t } = useTranslation('contacts', { keyPrefix: 'contact' });
  const api = useApi();
  const queries = useQueryClient();
  const goBack = useGoBack();
  async function deleteIfAgreed(): Promise<void> {
    const question = { title: t('deleteTitle', { name }), message: t('deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('deleteConfirm'), destructive: true }))) return;
    await api.call(routes.deleteContact, { params: { id } });
    void queries.invalidateQueries({ queryKey: keyOf(routes.listContacts) });
    notify(t('deleted'));
    goBack();
  }
  return () => void deleteIfAgreed().catch(notifyFailure);
}
