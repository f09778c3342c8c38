import type { Route } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { UnderlinedTabs } from '@/components/common/UnderlinedTabs';
import { tabIcons } from '@/config/screens';
import { type Channel, useChannels } from '@/hooks/lines/useChannels';
import { OfflineBar } from '@/views/shell/OfflineBar';
import { TabTitleBar } from '@/views/shell/TabTitleBar';
import { NewTextButton } from '../texts/NewTextButton';
import { TextListView } from '../texts/TextListView';
import { FaxListView } from '../fax/FaxListView';
import { NoNumberNote } from './NoNumberNote';

interface TextsAndFaxViewProps {
  /** The screen that is open beside the list, when wide. */
  open?: Route<string>;
}

const channelOf: Record<string, Channel> = { NewText: 'sms', TextThread: 'sms', SendFax: 'fax', Fax: 'fax' };

/** The lists of the Texts/Fax tab. A channel that the plan or the country lacks is absent. */
export function TextsAndFaxView({ open }: TextsAndFaxViewProps): ReactElement {
  const { t } = useTranslation(['lines', 'shell']);
  const channels = useChannels();
  const [chosen, choose] = useState<Channel>('sms');
  const [followed, follow] = useState<string>();
  // The list turns to the channel of whatever opens beside it, as from a link.
  if (open?.key !== followed) {
    follow(open?.key);
    choose(channelOf[open?.name ?? ''] ?? chosen);
  }
  const shown = (channels.find(({ channel }) => channel === chosen) ?? channels[0])?.channel;
  const options = channels.map(({ channel, unseen }) => ({
    value: channel,
    label: t(`channel.${channel}`),
    mark: unseen > 0 ? t('unseen', { count: unseen }) : undefined,
  }));
  return (
    <>
      <TabTitleBar title={t('shell:titles.Texts')} actions={shown === 'sms' && <NewTextButton />} />
      {shown && <UnderlinedTabs label={t('channels')} options={options} value={shown} onChange={choose} />}
      <OfflineBar />
      {shown && <NoNumberNote channel={shown} />}
      {shown === 'sms' && <TextListView open={open} />}

      {shown === 'fax' && <FaxListView selectedId={(open?.params as { faxId?: string } | undefined)?.faxId} />}
      {!shown && <EmptyState icon={tabIcons.Texts} message={t('neutral')} />}
    </>
  );
}
