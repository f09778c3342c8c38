import { useEffect, useState } from 'react';
import type { KeptFile } from '@/sync/files/keptFile';
import { useEngine } from '../session/useWorkspace';

/** Pictures that every platform draws. SVG is left out, since it can hold scripts. */
const drawable = /^image\/(jpeg|png|gif|webp|avif)$/;

/** The address of an unsent picture's bytes on this device. */
export function usePreviewUri({ id, mime }: KeptFile): string | undefined {
  const { uploads } = useEngine();
  const [shown, setShown] = useState<{ id: string; uri: string }>();
  useEffect(() => {
    if (!drawable.test(mime)) return undefined;
    const opening = uploads.preview(id).catch(() => undefined);
    void opening.then((preview) => setShown(preview && { id, uri: preview.uri }));
    return () => void opening.then((preview) => preview?.release?.());
  }, [uploads, id, mime]);
  return shown?.id === id ? shown.uri : undefined;
}
