import type { ASTNode, RenderFunction, RenderRules } from '@ronradtke/react-native-markdown-display';
import { Fragment } from 'react';
import { type StyleProp, Text as Span, type TextStyle, View, type ViewStyle } from 'react-native';
import { byTouch } from '@/device/pointer';
import { runsRightToLeft } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { hidesAddress } from '@/utils/messageLinks';
import { Text } from '../common/Text';
import { LinkText } from './LinkText';
import { ReferenceText } from './ReferenceText';

/** Deeper lists and quotes are not indented further, which would leave their text no room. */
const maxIndents = 4;
const rightToLeftMark = '\u200F';

const span =
  (style: StyleProp<TextStyle>): RenderFunction =>
  ({ key }, children) => (
    <Span key={key} style={style}>
      {children}
    </Span>
  );

const block =
  (style: StyleProp<ViewStyle>): RenderFunction =>
  ({ key }, children) => (
    <View key={key} style={style}>
      {children}
    </View>
  );

const isTooDeep = (parents: ASTNode[]): boolean =>
  parents.filter(({ type }) => type === 'list_item' || type === 'blockquote').length >= maxIndents;

const wordsOf = ({ content, children }: ASTNode): string => children.map(wordsOf).join('') || content;

/** Without its mentions, whose content is an id. */
const ownWordsOf = ({ type, content, children }: ASTNode): string =>
  type === 'text' ? content : children.map(ownWordsOf).join('');

/** How each token of the protocol's parser is drawn. `mixed` says that some of the body runs right to left. */
export function markupRules(styles: ReturnType<typeof useMarkupStyles>, inverse: boolean, mixed: boolean): RenderRules {
  const tone = inverse ? 'onInverse' : 'primary';
  const accent = !inverse && styles.accent;
  const mirrored = (node: ASTNode | undefined): boolean => mixed && !!node && runsRightToLeft(ownWordsOf(node));
  const reference =
    (kind: 'person_mention' | 'room_link' | 'room_mention'): RenderFunction =>
    ({ key, content }) => (
      <ReferenceText
        key={key}
        reference={kind === 'room_mention' ? { kind } : { kind, id: content }}
        amidMixed={mixed}
        style={[styles.reference, accent]}
      />
    );
  return {
    body: block(styles.blocks),
    paragraph: ({ key }, children) => (
      <Text key={key} selectable={!byTouch} variant="message" tone={tone}>
        {children}
      </Text>
    ),
    inline: ({ key }, children) => <Fragment key={key}>{children}</Fragment>,
    text: ({ content }) => content,
    softbreak: () => '\n',
    hardbreak: () => '\n',
    strong: span(styles.strong),
    em: span(styles.emphasis),
    s: span(styles.struck),
    code_inline: ({ key, content }) => (
      <Span key={key} style={styles.code}>
        {content}
      </Span>
    ),
    fence: ({ key, content }) => (
      <Text key={key} selectable={!byTouch} variant="code" tone={tone} style={styles.fence}>
        {content.replace(/\n$/, '')}
      </Text>
    ),
    link: (node, children) => {
      const url = String(node.attributes.href);
      // Only a link written in brackets has no markup of its own, and a text apart from its address.
      const masked = !node.markup && hidesAddress(wordsOf(node), url);
      return (
        <LinkText key={node.key} url={url} masked={masked} style={[styles.link, accent]}>
          {children.length > 0 ? children : url}
        </LinkText>
      );
    },
    blockquote: (node, children, parents) =>
      block([styles.blocks, !isTooDeep(parents) && (mirrored(node) ? styles.mirroredQuote : styles.quote)])(
        node,
        children,
        parents,
        {},
      ),
    bullet_list: block(styles.list),
    ordered_list: block(styles.list),
    list_item: ({ key, index, markup }, children, parents) => {
      const [list] = parents;
      const fromRight = mirrored(list);
      const marker = list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}${markup}` : '•';
      return (
        <View key={key} style={!isTooDeep(parents) && [styles.item, fromRight && styles.mirroredItem]}>
          <Text variant="message" tone={tone} style={styles.marker}>
            {fromRight ? rightToLeftMark + marker : marker}
          </Text>
          <View style={[styles.list, styles.itemContent]}>{children}</View>
        </View>
      );
    },
    person_mention: reference('person_mention'),
    room_mention: reference('room_mention'),
    room_link: reference('room_link'),
  };
}

export const useMarkupStyles = makeStyles(({ colors, fonts, typography, space, radius, line }) => ({
  blocks: { gap: space.sm },
  strong: { fontFamily: fonts.semibold },
  emphasis: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { ...typography.code, backgroundColor: colors.codeTint, borderRadius: radius.xs, paddingHorizontal: space.xs },
  fence: { padding: space.md, borderRadius: radius.sm, backgroundColor: colors.codeTint },
  link: { textDecorationLine: 'underline' },
  reference: { fontFamily: fonts.medium },
  accent: { color: colors.accentText },
  quote: { paddingLeft: space.md, borderLeftWidth: line.thick, borderColor: colors.fieldBorder },
  mirroredQuote: { paddingRight: space.md, borderRightWidth: line.thick, borderColor: colors.fieldBorder },
  list: { gap: space.xxs },
  item: { flexDirection: 'row', gap: space.xs },
  mirroredItem: { flexDirection: 'row-reverse' },
  marker: { minWidth: space.lg },
  itemContent: { flexShrink: 1 },
}));
