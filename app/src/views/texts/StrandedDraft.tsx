import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useEngine } from '@/hooks/session/useWorkspace';
import { useTextDraft } from '@/hooks/texts/useTextDraft';

interface StrandedDraftProps {
  party: string;
}

/** What I had written in a thread where I can no longer send, to copy or to discard. */
export function StrandedDraft({ party }: StrandedDraftProps): ReactElement | null {
  const { t } = useTranslation(['texts', 'chat']);
  const { textDrafts } = useEngine();
  const { body, unsent } = useTextDraft(party);
  if (!body.trim()) return null;
  const discard = (): void => void textDrafts.write(party, undefined).catch(notifyFailure);
  return (
    <>
      <Text selectable variant="small" tone={unsent ? 'danger' : 'secondary'} numberOfLines={6}>
        {t(unsent ? 'notSent' : 'draft', { text: body })}
      </Text>
      <Button compact variant="link" label={t('chat:message.discard')} onPress={discard} />
    </>
  );
}
