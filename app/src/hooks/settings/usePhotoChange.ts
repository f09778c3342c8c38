import { limits, Refusal, routes } from '@bpc/protocol';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeFailure, notifyFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { pickPhoto } from '@/device/photoPicker';
import { useApi } from '@/hooks/session/useWorkspace';

interface PhotoChange {
  choose: () => void;
  remove: () => void;
  busy: boolean;
  failure?: string;
}

/** Sets or removes my photo. */
export function usePhotoChange(): PhotoChange {
  const { t } = useTranslation('settings');
  const api = useApi();
  const queries = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    async mutationFn(photo: Awaited<ReturnType<typeof pickPhoto>>) {
      if (!photo) return api.call(routes.removePhoto);
      if (photo.sizeBytes > limits.photoBytes) {
        throw new Refusal('too_large', t('profile.photoTooLarge', { megabytes: limits.photoBytes / 2 ** 20 }));
      }
      return api.call(routes.setPhoto, { body: photo.form });
    },
    onSuccess: (me) => queries.setQueryData(keyOf(routes.getMe), me),
  });
  return {
    choose: () => void pickPhoto().then((photo) => photo && mutate(photo), notifyFailure),
    remove: () => mutate(undefined),
    busy: isPending,
    failure: error ? describeFailure(error) : undefined,
  };
}
