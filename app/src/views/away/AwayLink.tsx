import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutRow } from '@/components/conversations/ShortcutRow';
import { useAway } from '@/hooks/away/useAway';
import { useGoTo } from '@/hooks/shell/useGoTo';

/** Leads to the summary of my absence, while there is anything in it. */
export function AwayLink(): ReactElement | null {
  const { t } = useTranslation(['away', 'shell']);
  const goTo = useGoTo();
  const { items, waiting } = useAway();
  if (items.length === 0) return null;
  return (
    <ShortcutRow
      icon="sunny-outline"
      label={t('shell:titles.Away')}
      detail={waiting > 0 ? t('link.needsYou', { count: waiting }) : t('link.nothing')}
      onPress={() => goTo('Away')}
    />
  );
}
