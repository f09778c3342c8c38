import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { CallerTitle } from '@/hooks/calls/useCallerTitle';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';

interface PartyHeadingProps {
  party: CallerTitle;
  userId?: string;
  /** Their title and company, and where those come from. */
  about?: { position?: string; source?: string };
  /** Leaves the picture out, to make room. */
  compact?: boolean;
  children?: ReactNode;
}

/** The longest name that fits a small phone at full size, in two lines. */
const largeUpTo = 28;

/** Who is at the other end: picture, name and number. */
export function PartyHeading({ party, userId, about, compact, children }: PartyHeadingProps): ReactElement {
  const styles = useStyles();
  const { title, detail, name, isSpam } = party;
  const icon = isSpam ? 'warning-outline' : name ? undefined : 'person-outline';
  return (
    <View style={styles.heading}>
      {!compact && (
        <View style={styles.picture}>
          <Avatar name={title} userId={userId} icon={icon} size="xl" />
        </View>
      )}
      <Text
        role="heading"
        variant={compact || title.length > largeUpTo ? 'heading' : 'title'}
        centered
        numberOfLines={3}
      >
        {title}
      </Text>
      {about?.position ? (
        <Text centered numberOfLines={2}>
          {about.position}
        </Text>
      ) : null}
      {detail ? (
        <Text variant="small" tone={isSpam ? 'danger' : 'secondary'} centered>
          {joinFacts([detail, about?.source])}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { alignItems: 'center', gap: space.xs },
  picture: { marginTop: space.lg, marginBottom: space.sm },
}));
