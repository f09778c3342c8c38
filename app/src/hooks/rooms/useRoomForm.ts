import { newRoomSchema } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

const roomFormSchema = newRoomSchema.pick({ name: true, description: true });
export type RoomDetails = z.infer<typeof roomFormSchema>;

/** A room's name and description. A change from elsewhere shows at once, except in a field that I have edited. */
export function useRoomForm(name: string, description: string): UseFormReturn<RoomDetails> {
  return useForm({
    resolver: zodResolver(roomFormSchema),
    values: { name, description },
    resetOptions: { keepDirtyValues: true },
  });
}
