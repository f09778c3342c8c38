import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useOtherParty } from '@/hooks/calls/useOtherParty';
import { minimiseCall, type OwnCall } from '@/stores/callStore';
import { makeStyles } from '@/theme';
import { CallStatus } from './CallStatus';

interface CallBarProps {
  call: OwnCall;
}

/** Stands above every screen during a call, and leads back to it. */
export function CallBar({ call }: CallBarProps): ReactElement {
  const { t } = useTranslation('liveCall');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { title } = useOtherParty(call);
  const facts = [call.record?.recordedBy && t('recording'), call.muted && t('muted'), title];
  const words = facts.filter(Boolean).join(' · ');
  return (
    <View role="region" aria-label={t('call')} style={[styles.ground, { paddingTop: top }]}>
      <Touchable aria-label={`${t('backToCall')}: ${words}`} onPress={() => minimiseCall(false)} style={styles.bar}>
        <Icon name="call" size="sm" tone="onFill" />
        <Text variant="label" tone="onFill" numberOfLines={1} style={styles.words}>
          {words}
        </Text>
        <CallStatus call={call} tone="onFill" />
        <Icon name="expand-outline" size="sm" tone="onFill" />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, line }) => ({
  ground: { backgroundColor: colors.good },
  bar: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    outlineColor: colors.onFill,
    outlineOffset: -line.thick,
  },
  words: { flex: 1 },
}));
