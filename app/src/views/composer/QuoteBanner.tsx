import type { Quote } from '@bpc/protocol';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QuoteBlock } from '@/components/chat/QuoteBlock';
import { ComposerBanner } from '@/components/composer/ComposerBanner';
import { useIsDeleted } from '@/hooks/composer/useIsDeleted';
import type { Place } from '@/sync/drafts';

interface QuoteBannerProps {
  place: Place;
  quote: Quote;
  onCancel: () => void;
}

/** The message that the next one will quote. It goes if that message is deleted. */
export function QuoteBanner({ place, quote, onCancel }: QuoteBannerProps): ReactElement {
  const { t } = useTranslation('composer');
  const deleted = useIsDeleted(place, quote.id);
  useEffect(() => {
    if (deleted) onCancel();
  }, [deleted, onCancel]);
  return (
    <ComposerBanner closeLabel={t('quote.cancel')} onClose={onCancel}>
      <QuoteBlock quote={quote} />
    </ComposerBanner>
  );
}
