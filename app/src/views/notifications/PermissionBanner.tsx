import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useDismissal } from '@/hooks/notifications/useDismissal';
import { usePermissionWords } from '@/hooks/notifications/usePermissionWords';
import { useMe } from '@/hooks/session/useMe';
import { useAlertState } from '@/stores/alertStore';
import { makeStyles } from '@/theme';
import { PermissionButton } from './PermissionButton';

/** Offers notifications once a message has come or gone, or says how to unblock them. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const permission = useAlertState((state) => state.permission);
  const conversing = useAlertState((state) => state.conversing);
  const wanted = useMe()?.user.preferences.alertFor !== 'nothing';
  const words = usePermissionWords();
  const [dismissed, dismiss] = useDismissal(`notifications/${permission}`);
  const fixable = permission !== 'granted' && permission !== 'unavailable';
  if (!words || !fixable || !conversing || !wanted || dismissed) return null;
  return (
    <View role="region" aria-label={t('title')} style={styles.banner}>
      <View style={styles.words}>
        <Text variant="label">{words.label}</Text>
        <Text variant="small" tone="secondary">
          {words.detail}
        </Text>
        <View style={styles.action}>
          <PermissionButton />
        </View>
      </View>
      <IconButton icon="close" label={t('dismiss')} onPress={dismiss} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    margin: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.lg,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: space.xxs, paddingTop: space.md, paddingBottom: space.sm },
  action: { flexDirection: 'row' },
}));
