import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';

interface DetailHeadingProps {
  picture: ReactNode;
  name: string;
  /** Their title and company. */
  position?: string;
  detail?: string;
  isSpam?: boolean;
}

/** Whom a contact's or a past call's screen is about. All of it can be copied. */
export function DetailHeading({ picture, name, position, detail, isSpam }: DetailHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.picture}>{picture}</View>
      <Text selectable centered role="heading" aria-level={2} variant="heading">
        {name}
      </Text>
      {position ? (
        <Text selectable centered>
          {position}
        </Text>
      ) : null}
      {detail ? (
        <Text selectable centered variant="small" tone={isSpam ? 'danger' : 'secondary'}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { gap: space.xs },
  picture: { alignSelf: 'center', marginBottom: space.xs },
}));
