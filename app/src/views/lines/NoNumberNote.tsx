import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useCanSend } from '@/hooks/lines/useCanSend';
import type { Channel } from '@/hooks/lines/useChannels';
import { useFeature } from '@/hooks/session/useFeature';
import { useMe } from '@/hooks/session/useMe';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';

interface NoNumberNoteProps {
  channel: Channel;
}

/** Says whom to ask, when a business number is all that keeps me from sending. */
export function NoNumberNote({ channel }: NoNumberNoteProps): ReactElement | null {
  const { t } = useTranslation('lines', { keyPrefix: 'noNumber' });
  const styles = useStyles();
  const goTo = useGoTo();
  const role = useMe()?.user.role ?? 'member';
  const [offered, canSend] = [useFeature(channel), useCanSend(channel)];
  if (!offered || canSend) return null;
  return (
    <View style={styles.note}>
      <Notice title={t('title')} message={t(role)} />
      {role === 'admin' && <Button variant="link" label={t('assign')} onPress={() => goTo('Numbers')} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ note: { paddingHorizontal: space.lg, paddingVertical: space.sm } }));
