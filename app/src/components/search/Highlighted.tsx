import { findHighlights, type Phrase } from '@bpc/protocol';
import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { makeStyles } from '@/theme';

interface HighlightedProps {
  text: string;
  phrases: Phrase[];
}

/** Words with their matches marked. It goes inside a `Text`, whose size it takes. */
export function Highlighted({ text, phrases }: HighlightedProps): ReactElement {
  const styles = useStyles();
  const ranges = findHighlights(text, phrases);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText testID="match" style={styles.match}>
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = makeStyles(({ colors, fonts, radius }) => ({
  match: { fontFamily: fonts.semibold, backgroundColor: colors.mentionTint, borderRadius: radius.xs },
}));
