import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/common/SettingRow';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface FilesLinkProps {
  conversationId: string;
}

/** The row in a conversation's settings that leads to its files. */
export function FilesLink({ conversationId }: FilesLinkProps): ReactElement {
  const { t } = useTranslation(['files', 'shell']);
  const goTo = useGoTo();
  const open = (): void => goTo('Files', { conversationId });
  return (
    <SettingRow chevron icon="folder-outline" label={t('shell:titles.Files')} detail={t('rowDetail')} onPress={open} />
  );
}
