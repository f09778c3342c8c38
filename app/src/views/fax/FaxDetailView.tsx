import { type Fax, faxRetriesLeft, isFaxUnderWay } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallerAvatar } from '@/components/callList/CallerAvatar';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { FaxStatusIcon } from '@/components/fax/FaxStatusIcon';
import { DownloadCard } from '@/components/files/DownloadCard';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { useFaxActions } from '@/hooks/fax/useFaxActions';
import { useMarkFaxSeen } from '@/hooks/fax/useMarkFaxSeen';
import { useCanSend } from '@/hooks/lines/useCanSend';
import { useFaxBox } from '@/stores/faxBoxStore';
import { makeStyles } from '@/theme';
import { fullTime } from '@/utils/listTime';

interface FaxDetailViewProps {
  fax: Fax;
}

/** One fax: how it stands, its pages, and what can be done about it. */
export function FaxDetailView({ fax }: FaxDetailViewProps): ReactElement {
  const { t } = useTranslation(['fax', 'liveCall']);
  const styles = useStyles();
  const { title, detail, name, isSpam } = useCallerTitle()({ ...fax, remoteUserId: null });
  const { view, retry, retrying, remove } = useFaxActions(fax);
  const canSend = useCanSend('fax');
  useMarkFaxSeen(fax);
  const { status, error, pages, createdAt, localNumber, direction, simulated, file } = fax;
  // The list beside it turns to its box, as after a link.
  useEffect(() => useFaxBox.setState({ box: direction === 'inbound' ? 'inbox' : 'outbox' }), [direction]);
  const left = faxRetriesLeft(fax);
  const canRetry = status === 'failed' && canSend && left > 0;
  const advice = left > 0 ? t('detail.retries', { count: left }) : t('detail.noRetries');
  return (
    <FormScroll>
      <View style={styles.who}>
        <CallerAvatar size="xl" {...{ name, isSpam }} />
        <Text selectable centered role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {detail ? (
          <Text selectable centered tone={isSpam ? 'danger' : 'secondary'}>
            {detail}
          </Text>
        ) : null}
      </View>
      {error ? <Notice kind="error" message={canSend ? `${error} ${advice}` : error} /> : null}
      {canRetry && <Button icon="refresh-outline" label={t('detail.retry')} busy={retrying} onPress={retry} />}
      <Button variant={canRetry ? 'secondary' : 'primary'} icon="eye-outline" label={t('detail.view')} onPress={view} />
      <DownloadCard fullWidth file={file} />
      <View>
        <View aria-live="polite">
          <SettingRow
            leading={<FaxStatusIcon status={status} size="md" />}
            label={t(`status.${status}`)}
            detail={`${t('pages', { count: pages })} · ${fullTime(createdAt)}`}
          />
        </View>
        <SettingRow icon="briefcase-outline" label={formatNumber(localNumber)} detail={t(`detail.${direction}`)} />
        {simulated && (
          <SettingRow icon="flask-outline" label={t('liveCall:simulated')} detail={t('detail.simulated')} />
        )}
        {!isFaxUnderWay(fax) && <SettingRow danger icon="trash-outline" label={t('detail.delete')} onPress={remove} />}
      </View>
    </FormScroll>
  );
}

const useStyles = makeStyles(({ space }) => ({ who: { alignItems: 'center', gap: space.xs } }));
