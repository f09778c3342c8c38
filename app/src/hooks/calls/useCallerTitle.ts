import type { CallRemote } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../session/usePeople';

export interface CallerTitle {
  /** The name, or else the number, or else "Number withheld". */
  title: string;
  /** What the title leaves out: the number, and "Unknown" or "Possible spam". It can be empty. */
  detail: string;
  /** Missing when nobody knows it, so that an avatar can show an icon. */
  name?: string;
  isSpam: boolean;
}

/** Names the other party of a call. It brings libphonenumber, so it is for code that loads on demand. */
export function useCallerTitle(): (remote: CallRemote) => CallerTitle {
  const { t } = useTranslation('liveCall');
  const people = usePeople();
  return ({ remoteKind, remoteNumber, remoteUserId, caller }) => {
    if (remoteKind === 'withheld') return { title: t('withheld'), detail: '', isSpam: false };
    const name = people.get(remoteUserId ?? '')?.displayName ?? caller.name ?? undefined;
    const number = remoteNumber && formatNumber(remoteNumber);
    const label = caller.label !== 'none' && t(`labels.${caller.label}`);
    const [title = t('labels.unknown'), ...rest] = [name, number, label].flatMap((part) => part || []);
    return { title, detail: rest.join(' · '), name, isSpam: caller.label === 'spam' };
  };
}
