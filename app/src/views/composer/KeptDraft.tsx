import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeptText } from '@/components/chat/KeptText';
import { useDraftText } from '@/hooks/composer/useDraftText';
import type { Place } from '@/sync/drafts';

interface KeptDraftProps {
  place: Place;
}

/** My draft in a place where I can no longer post. */
export function KeptDraft({ place }: KeptDraftProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const text = useDraftText(place);
  return text ? <KeptText title={t('unsent.draft')} text={text} /> : null;
}
