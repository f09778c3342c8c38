import { useEffect, useMemo } from 'react';
import { CallEngine } from '@/sync/calls/callEngine';
import { useApi, useEngine } from '../session/useWorkspace';

/** Runs the call engine for as long as its one caller is mounted. */
export function useCallEngine(): CallEngine {
  const api = useApi();
  const { link, calls } = useEngine();
  const engine = useMemo(() => new CallEngine(api, link, calls), [api, link, calls]);
  useEffect(() => engine.start(), [engine]);
  return engine;
}
