import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { onFrontChange } from '@/device/activity';
import { useMyDuty } from '@/hooks/hours/useMyDuty';
import { useDismissal } from '@/hooks/notifications/useDismissal';
import { useMe } from '@/hooks/session/useMe';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';
import { isSameZone, localTimeZone, zoneCity } from '@/utils/places';

/** Asks once whether my hours should follow this device into another time zone. It changes nothing by itself. */
export function TimeZoneBanner(): ReactElement | null {
  const { t } = useTranslation('hours', { keyPrefix: 'zone' });
  const here = useSyncExternalStore(onFrontChange, localTimeZone);
  const hours = useMyDuty()?.hours;
  const user = useMe()?.user;
  const mine = user?.timeZone ?? hours?.timeZone ?? here;
  const [dismissed, dismiss] = useDismissal(`zone/${mine}/${here}`);
  const { mutate, isPending } = useMutation({ mutationFn: useUpdateMe(), onError: notifyFailure });
  if (dismissed || !hours?.shifts.length || isSameZone(mine, here)) return null;
  const zone = zoneCity(here);
  return (
    <Banner
      name={t('label')}
      title={t('title', { zone })}
      detail={t('detail', { zone: zoneCity(mine) })}
      onDismiss={dismiss}
    >
      <Button
        compact
        variant="inverse"
        label={t('use', { zone })}
        busy={isPending}
        onPress={() => mutate({ timeZone: here })}
      />
    </Banner>
  );
}
