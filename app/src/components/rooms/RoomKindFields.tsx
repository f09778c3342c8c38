import type { ConversationInfo } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/session/useMe';
import { RadioChoices } from '../common/RadioChoices';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

export type RoomKind = Pick<ConversationInfo, 'open' | 'announcement' | 'autoJoin'>;

interface RoomKindFieldsProps {
  kind: RoomKind;
  onChange: (change: Partial<RoomKind>) => void;
}

/** Who can join a room and who can post. Only an administrator turns automatic joining on; any owner turns it off. */
export function RoomKindFields({ kind, onChange }: RoomKindFieldsProps): ReactElement {
  const { t } = useTranslation('rooms');
  const isAdmin = useMe()?.user.role === 'admin';
  return (
    <>
      <Section title={t('access.title')}>
        <RadioChoices
          label={t('access.title')}
          value={kind.open ? 'open' : 'private'}
          onChange={(access) => onChange({ open: access === 'open' })}
          options={[
            { value: 'private', label: t('access.private'), detail: t('access.privateDetail'), icon: 'people-outline' },
            { value: 'open', label: t('access.open'), detail: t('access.openDetail'), icon: 'globe-outline' },
          ]}
        />
      </Section>
      <Section title={t('rules.title')}>
        <SwitchRow
          icon="megaphone-outline"
          label={t('rules.announcement')}
          detail={t('rules.announcementDetail')}
          value={kind.announcement}
          onChange={(announcement) => onChange({ announcement })}
        />
        {(isAdmin || kind.autoJoin) && (
          <SwitchRow
            icon="enter-outline"
            label={t('rules.autoJoin')}
            detail={t('rules.autoJoinDetail')}
            value={kind.autoJoin}
            onChange={(autoJoin) => onChange({ autoJoin })}
          />
        )}
      </Section>
    </>
  );
}
