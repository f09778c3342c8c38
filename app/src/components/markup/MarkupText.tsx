import { markup } from '@bpc/protocol';
import { AstRenderer, tokensToAST } from '@ronradtke/react-native-markdown-display';
import { memo, type ReactElement } from 'react';
import { byTouch } from '@/device/pointer';
import { mixesDirections } from '@/i18n/direction';
import { Text } from '../common/Text';
import { markupRules, useMarkupStyles } from './markupRules';

/** Whatever could begin a mark, a link, a reference, a list or another line. */
const mayHoldMarkup = /[*_~`<>[\\:@\n]|^\s*(?:[-+]|\d+[.)])(?:\s|$)/;

interface MarkupTextProps {
  body: string;
  /** For text on the inverse bubble. */
  inverse: boolean;
}

/**
 * A body with its formatting, links and mentions. Most bodies have none, and skip the parser.
 * A finger's long press opens the menu, so it selects nothing.
 */
export const MarkupText = memo(function MarkupText({ body, inverse }: MarkupTextProps): ReactElement {
  const styles = useMarkupStyles();
  if (!mayHoldMarkup.test(body)) {
    return (
      <Text selectable={!byTouch} variant="message" tone={inverse ? 'onInverse' : 'primary'}>
        {body}
      </Text>
    );
  }
  // Only these rules are given, so none of the library's own can load an image or open an address.
  const renderer = new AstRenderer(markupRules(styles, inverse, mixesDirections(body)), {});
  return renderer.render(tokensToAST(markup.parse(body, {}))) as unknown as ReactElement;
});
