import type { Transaction } from '../../platform/database/database';
import type { Sittings } from './room/sitting';

/** After a restore, nobody is in a room. A meeting that nobody comes back to then ends as it always does. */
export async function emptyRooms(tx: Transaction, { sittings }: { sittings: Sittings }): Promise<void> {
  const held = ['in', 'lobby'] as const;
  const rooms = tx.sql.selectFrom('meetingSeats').select('meetingId').distinct().where('status', 'in', held);
  for (const { meetingId } of await rooms.execute()) {
    await sittings.change(tx, meetingId, (sitting) => {
      for (const seat of sitting.seats) if (held.some((status) => status === seat.status)) sitting.vacate(seat, 'left');
    });
  }
}
