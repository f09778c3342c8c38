import { type Fax, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { viewPdf } from '@/device/pdfViewer';
import { confirm } from '@/stores/confirmStore';
import { notify } from '@/utils/notify';
import { failureOf, useFileLink } from '../files/useFileLink';
import { useApi } from '../session/useWorkspace';
import { useGoTo } from '../shell/useGoTo';

interface FaxActions {
  view: () => void;
  retry: () => void;
  retrying: boolean;
  remove: () => void;
}

/** What can be done to a fax. The server's news of it brings each list up to date. */
export function useFaxActions({ id, file }: Fax): FaxActions {
  const { t } = useTranslation(['fax', 'files']);
  const api = useApi();
  const goTo = useGoTo();
  const getLink = useFileLink(file.id, 'viewPath');
  const params = { id };
  const retrying = useMutation({ mutationFn: () => api.call(routes.retryFax, { params }), onError: notifyFailure });

  function explain(error: unknown): void {
    const failure = failureOf(error);
    notify(failure === 'other' ? t('detail.noViewer') : t(`files:failure.${failure}`), 'error');
  }

  async function remove(): Promise<void> {
    const question = { title: t('detail.confirm'), message: t('detail.permanent'), destructive: true };
    if (!(await confirm({ ...question, confirmLabel: t('detail.confirmed') }))) return;
    await api.call(routes.deleteFax, { params });
    goTo('TextsAndFax');
  }

  return {
    view: () => void viewPdf(() => getLink(true), file).catch(explain),
    retry: () => retrying.mutate(),
    retrying: retrying.isPending,
    remove: () => void remove().catch(notifyFailure),
  };
}
