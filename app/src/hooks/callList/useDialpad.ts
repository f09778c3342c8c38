import { callerNumberOf, dialString, isEmergencyNumber } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/i18n/direction';
import { useCallStore } from '@/stores/callStore';
import { useDialled } from '../calls/useDialled';
import { usePlaceCall } from '../calls/usePlaceCall';
import { useContactTargets } from '../contacts/useContactTargets';
import { useMe } from '../session/useMe';
import { useOffline } from '../session/useOffline';
import { useColleagues } from '../session/usePeople';
import { useGoTo } from '../shell/useGoTo';

interface Dialpad {
  text: string;
  setText: (text: string) => void;
  /** What to know of the number: what is wrong with it, whose it is, or that its line is simulated. */
  note?: string;
  invalid: boolean;
  /** Which of my numbers the other side sees. */
  shown?: string;
  call: () => void;
}

/** A number being dialled. It stays until the server has taken the call, so that a refusal loses nothing. */
export function useDialpad(initial: string): Dialpad {
  const { t } = useTranslation(['calls', 'liveCall']);
  const goTo = useGoTo();
  const me = useMe();
  const placeCall = usePlaceCall();
  const offline = useOffline();
  const isOpen = useIsFocused();
  const [text, setText] = useState(initial);
  const [refused, setRefused] = useState<string>();
  const dialled = useDialled(text);
  const number = dialled?.number;
  const to = dialled && dialString(dialled);
  const contact = useContactTargets(number ? text : '').targets.find((target) => target.to === to);
  const owner = [...useColleagues().values()].find(({ businessNumber }) => businessNumber === number);

  useEffect(() => {
    if (!isOpen) return undefined;
    return useCallStore.subscribe(({ call }, before) => {
      if (before.call?.record || call?.record?.direction !== 'outbound' || call.record.remoteNumber !== number) return;
      setText('');
      goTo('CallList');
    });
  }, [isOpen, number, goTo]);

  const invalid = refused === text;
  function noteOf(): string | undefined {
    if (invalid) return t('dialpad.invalid');
    if (offline) return t('liveCall:noConnection');
    if (!number || isEmergencyNumber(number)) return undefined;
    if (number === me?.organisation.mainNumber) return me.organisation.name;
    if (owner) return owner.displayName;
    return contact ? joinFacts([contact.name, t('liveCall:simulated')]) : t('dialpad.simulated');
  }

  const mine = me && callerNumberOf(me.user, me.organisation);
  return {
    text,
    setText(next) {
      setText(next);
      setRefused(undefined);
    },
    invalid,
    note: noteOf(),
    shown: me && (mine ? t('dialpad.shows', { number: formatNumber(mine) }) : t('dialpad.withheld')),
    call: () => (to ? placeCall(to, owner?.displayName ?? contact?.name ?? formatNumber(to)) : setRefused(text)),
  };
}
