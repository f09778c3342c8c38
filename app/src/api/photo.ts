import { errorStatus, fillPath, Refusal, routes } from '@bpc/protocol';
import axios from 'axios';
import type { ApiClient } from './client';

/** A colleague's photo as a data address, since an image cannot send a token in a browser. */
export async function fetchPhoto(api: ApiClient, id: string, photoId: string): Promise<string> {
  const blob = await api.withToken(async (token) => {
    const { status, data } = await axios.get<Blob>(api.serverUrl + fillPath(routes.getPhoto, { id, photoId }), {
      headers: { Authorization: `Bearer ${token}` },
      responseType: 'blob',
      validateStatus: (code) => code === 200 || code === errorStatus.unauthenticated,
    });
    if (status !== 200) throw new Refusal('unauthenticated', 'Sign in to continue.');
    return data;
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}
