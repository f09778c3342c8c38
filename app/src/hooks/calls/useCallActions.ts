import { type CallRecord, routes } from '@bpc/protocol';
import { useEffect, useRef, useState } from 'react';
import { soundKey } from '@/device/callTones';
import { useApi, useEngine } from '../session/useWorkspace';

export type Joining = 'transfer' | 'add';

/** What can take the place of a call's controls. */
export type CallPanel = Joining | 'keypad';

export interface CallActions {
  hold: (on: boolean) => Promise<void>;
  offerMove: (on: boolean) => Promise<void>;
  record: (on: boolean) => Promise<void>;
  bringIn: (how: Joining, to: string, anyway?: boolean) => Promise<void>;
  pressKey: (key: string) => Promise<unknown>;
  /** The latest keys that anyone in the call has pressed. */
  tones: string;
}

const shownTones = 20;

/** What the server does to a call at my word. */
export function useCallActions(id: string): CallActions {
  const api = useApi();
  const { calls, link } = useEngine();
  const [tones, setTones] = useState('');
  const lastKey = useRef<Promise<unknown>>(Promise.resolve());
  useEffect(
    () =>
      link.on('call:tones', (heard) => {
        if (heard.id !== id) return;
        soundKey(heard.tones.charAt(0));
        setTones((earlier) => (earlier + heard.tones).slice(-shownTones));
      }),
    [link, id],
  );
  const params = { id };
  const merge = (record: CallRecord): void => calls.merge(record);
  return {
    tones,
    hold: (on) => api.call(routes.holdCall, { params, body: { on } }).then(merge),
    offerMove: (on) => api.call(routes.moveCall, { params, body: { on } }).then(merge),
    record: (on) => api.call(on ? routes.recordCall : routes.stopRecordingCall, { params }).then(merge),
    bringIn: (how, to, anyway) =>
      api.call(how === 'add' ? routes.addToCall : routes.transferCall, { params, body: { to, anyway } }).then(merge),
    pressKey(key) {
      soundKey(key);
      setTones((earlier) => (earlier + key).slice(-shownTones));
      // One after another, since a menu takes keys in the order that they arrive.
      const send = (): Promise<unknown> => api.call(routes.sendTones, { params, body: { tones: key } });
      lastKey.current = lastKey.current.then(send, send);
      return lastKey.current;
    },
  };
}
