import { markup } from '@bpc/protocol';
import { Fragment, type ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { outsideLink } from '@/device/links';
import { useRowTabIndex } from '@/hooks/actions/rowFocus';
import { useMarkupStyles } from '../markup/markupRules';

interface LinkedWordsProps {
  text: string;
}

/** Text word for word, in which each address can be opened. It goes inside a `Text`, and takes its look. */
export function LinkedWords({ text }: LinkedWordsProps): ReactElement {
  const styles = useMarkupStyles();
  const tabStop = { tabIndex: useRowTabIndex() };
  const links = markup.linkify.match(text)?.filter(({ url }) => markup.validateLink(url)) ?? [];
  return (
    <>
      {links.map(({ index, raw, url }, place) => (
        <Fragment key={index}>
          {text.slice(links[place - 1]?.lastIndex ?? 0, index)}
          <Span style={styles.link} {...tabStop} {...outsideLink(url)}>
            {raw}
          </Span>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.lastIndex ?? 0)}
    </>
  );
}
