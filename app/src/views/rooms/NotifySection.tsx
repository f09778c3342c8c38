import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { useMembershipChoice } from '@/hooks/rooms/useMembershipChoice';

interface NotifySectionProps {
  conversation: Conversation;
}

/** Which of a conversation's messages ask for my attention. */
export function NotifySection({ conversation }: NotifySectionProps): ReactElement {
  const { t } = useTranslation('conversations', { keyPrefix: 'notify' });
  const [choice, choose] = useMembershipChoice(conversation, 'notify');
  return (
    <Section title={t('title')}>
      <RadioChoices
        label={t('title')}
        value={choice}
        onChange={choose}
        options={[
          { value: 'all', label: t('all'), icon: 'notifications-outline' },
          { value: 'mentions', label: t('mentions'), detail: t('mentionsDetail'), icon: 'at-outline' },
          { value: 'off', label: t('off'), detail: t('offDetail'), icon: 'notifications-off-outline' },
        ]}
      />
    </Section>
  );
}
