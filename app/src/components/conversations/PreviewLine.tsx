import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Preview } from '@/hooks/conversations/usePreview';
import { runsRightToLeft } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const oneLine = { variant: 'small', tone: 'secondary', numberOfLines: 1 } as const;

interface PreviewLineProps {
  preview: Preview;
  /** "Draft", say. */
  stateLabel?: string;
}

/** The latest words of a conversation. Those that run right to left stand apart, so that their end is what is cut. */
export function PreviewLine({ preview: { state, lead = '', text }, stateLabel }: PreviewLineProps): ReactElement {
  const styles = useStyles();
  const flag = stateLabel && state !== 'pending' ? <Text variant="small" tone="danger">{`${stateLabel} `}</Text> : null;
  const apart = runsRightToLeft(text);
  return (
    <View style={styles.line}>
      {state === 'pending' && <Icon name="time-outline" size="sm" tone="secondary" />}
      {apart &&
        (flag ??
          (lead ? (
            <Text {...oneLine} style={styles.lead}>
              {lead}
            </Text>
          ) : null))}
      <Text {...oneLine} style={styles.text}>
        {!apart && flag}
        {apart || !lead ? text : `${lead} ${text}`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  lead: { flexShrink: 0, maxWidth: '50%' },
  text: { flexShrink: 1 },
}));
