import type { CallRemote } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/i18n/direction';
import { useNumberText } from '../contacts/useNumberText';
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
export function useCallerTitle(): (remote: CallRemote & { extension?: string }) => CallerTitle {
  const { t } = useTranslation('liveCall');
  const numberText = useNumberText();
  const people = usePeople();
  return ({ remoteKind, remoteNumber, remoteUserId, caller, extension }) => {
    if (remoteKind === 'withheld') return { title: t('withheld'), detail: '', isSpam: false };
    const name = people.get(remoteUserId ?? '')?.displayName ?? caller.name ?? undefined;
    const number = remoteNumber && numberText({ number: remoteNumber, extension });
    const label = caller.label !== 'none' && t(`labels.${caller.label}`);
    const [title = t('labels.unknown'), ...rest] = [name, number, label].flatMap((part) => part || []);
    return { title, detail: joinFacts(rest), name, isSpam: caller.label === 'spam' };
  };
}
