import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, Text as Span, type TextStyle } from 'react-native';
import { outsideLink } from '@/device/links';
import { openOutside } from '@/device/openOutside';
import { useRowTabIndex } from '@/hooks/actions/rowFocus';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { useServerUrl } from '@/hooks/session/useWorkspace';
import { confirm } from '@/stores/confirmStore';
import { readMessageLink } from '@/utils/messageLinks';

interface LinkTextProps {
  url: string;
  /** Its text does not show where it leads. */
  masked: boolean;
  style: StyleProp<TextStyle>;
  children: ReactNode;
}

/** A link in a body. One to a message opens in the app, and a masked one shows its address before it opens. */
export function LinkText({ url, masked, style, children }: LinkTextProps): ReactElement {
  const { t } = useTranslation('actions');
  const openMessage = useOpenMessage();
  const linked = readMessageLink(useServerUrl(), url);
  const tabStop = { tabIndex: useRowTabIndex() };

  async function ask(): Promise<void> {
    if (await confirm({ title: t('link.title'), message: url, confirmLabel: t('link.open') })) openOutside(url);
  }

  const askFirst = masked ? () => void ask() : undefined;
  return (
    <Span style={style} {...tabStop} {...outsideLink(url, linked ? () => openMessage(linked) : askFirst)}>
      {children}
    </Span>
  );
}
