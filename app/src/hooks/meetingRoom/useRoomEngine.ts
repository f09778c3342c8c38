import { useEffect, useState } from 'react';
import { RoomEngine } from '@/sync/meetings/roomEngine';
import type { Entrance } from '@/sync/meetings/visit';

/** Is in a meeting for as long as its caller is mounted. Only the first `entrance` counts. */
export function useRoomEngine(entrance: Entrance): RoomEngine {
  const [engine] = useState(() => new RoomEngine(entrance));
  useEffect(() => {
    void engine.enter();
    return () => engine.leave();
  }, [engine]);
  return engine;
}
