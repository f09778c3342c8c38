import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { LockCover } from '@/components/lock/LockCover';
import { isInFront } from '@/device/activity';
import { useUnlock } from '@/hooks/lock/useUnlock';
import { useUnsentCount } from '@/hooks/session/useUnsentCount';
import { useLock } from '@/stores/lockStore';
import { showMeetingRoom, useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { signOut } from '@/sync/session';
import { makeStyles } from '@/theme';

/** The lock screen. It asks about signing out in place, since no sheet opens over it. */
export function LockView(): ReactElement | null {
  const { t } = useTranslation(['lock', 'account', 'common', 'meetingRoom']);
  const styles = useStyles();
  const { away, showsCall } = useLock();
  const { unlock, lacksCode } = useUnlock();
  const count = useUnsentCount();
  const meetingId = useMeetingRoomStore((state) => state.meetingId);
  const [leaving, setLeaving] = useState(false);

  // Once only: the system's prompt takes the app out of front and back, so asking at each return would never end.
  const asked = useRef(false);
  const askOnce = useEffectEvent(() => {
    if (asked.current || !isInFront()) return;
    asked.current = true;
    if (!showsCall) unlock();
  });
  useEffect(() => askOnce(), [away]);

  if (showsCall) return null;
  const warning = count > 0 ? t('account:settings.unsent', { count }) : t('leaving');
  return (
    <LockCover>
      <FormScroll standalone>
        <View style={styles.heading}>
          <Icon name="lock-closed-outline" size="xl" tone="secondary" />
          <Text role="heading" variant="title" centered>
            {t(lacksCode ? 'noCode.title' : 'locked')}
          </Text>
          <Text tone="secondary" centered>
            {t(lacksCode ? 'noCode.required' : 'callsRing')}
          </Text>
        </View>
        {meetingId && (
          <>
            <Notice kind="warning" message={t('meetingRoom:underLock')} />
            <Button
              variant="secondary"
              label={t('meetingRoom:leaveMeeting')}
              onPress={() => showMeetingRoom(undefined)}
            />
          </>
        )}
        {leaving ? (
          <>
            <Notice kind="warning" message={warning} />
            <Button variant="danger" label={t('signOutAndWipe')} onPress={() => void signOut().catch(notifyFailure)} />
            <Button variant="secondary" label={t('common:cancel')} onPress={() => setLeaving(false)} />
          </>
        ) : (
          <>
            <Button label={t(lacksCode ? 'noCode.retry' : 'unlock')} onPress={unlock} />
            <Button variant="secondary" label={t('account:settings.signOut')} onPress={() => setLeaving(true)} />
          </>
        )}
      </FormScroll>
    </LockCover>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { alignItems: 'center', gap: space.sm, marginBottom: space.lg },
}));
