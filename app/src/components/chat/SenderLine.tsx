import type { ReactElement } from 'react';
import { View } from 'react-native';
import { byTouch } from '@/device/pointer';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { showProfile } from '@/stores/profileStore';
import { largeText, makeStyles } from '@/theme';
import { RowButton } from '../actions/RowButton';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { AppSender } from './AppSender';
import { SentTime } from './SentTime';

interface SenderLineProps {
  senderId: string;
  appName?: string;
  at: string;
}

/** Who wrote the messages below, and when. A person's name opens their card. */
export function SenderLine({ senderId, appName, at }: SenderLineProps): ReactElement {
  const styles = useStyles();
  const name = usePersonName()(senderId);
  return (
    <View style={styles.line}>
      {appName ? (
        <AppSender name={appName} />
      ) : (
        <RowButton onPress={() => showProfile(senderId)} style={styles.name}>
          <Avatar userId={senderId} name={name} size="sm" />
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </RowButton>
      )}
      {/* A view does not shrink, so a long name gives way and the time stays on one line. */}
      <View>
        <SentTime at={at} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: largeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: space.sm,
    // The target is taller than the line looks.
    marginVertical: byTouch && !largeText ? (size.compact - size.touch) / 2 : 0,
  },
  name: { flexShrink: 1 },
}));
