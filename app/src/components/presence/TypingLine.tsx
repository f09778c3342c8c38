import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShortName } from '@/hooks/people/useShortName';
import { useTypists } from '@/hooks/presence/useTypists';
import type { Place } from '@/sync/drafts';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';

interface TypingLineProps {
  place: Place;
}

/** Who is typing, above the composer. It keeps its height when empty, so that the messages stay still. */
export function TypingLine({ place }: TypingLineProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'typing' });
  const styles = useStyles();
  const userIds = useTypists(place);
  const [first, second = ''] = userIds.slice(0, 2).map(useShortName());
  const few = second ? 'two' : 'one';
  return (
    <View style={styles.line}>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {first ? t(userIds.length > 2 ? 'several' : few, { first, second }) : '\u00A0'}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ line: { paddingHorizontal: space.lg, paddingBottom: space.xs } }));
