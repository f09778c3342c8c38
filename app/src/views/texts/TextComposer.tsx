import { limits, type TextLine } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { EditorPill } from '@/components/composer/EditorPill';
import { SendButton } from '@/components/composer/SendButton';
import { hasKeys } from '@/device/typing';
import { useTextComposer } from '@/hooks/texts/useTextComposer';
import { makeStyles } from '@/theme';

interface TextComposerProps {
  line: TextLine;
  onSent: () => void;
}

/** The pill in which a text is written, over the number that it comes from and its count of segments. */
export function TextComposer({ line, onSent }: TextComposerProps): ReactElement {
  const { t } = useTranslation(['texts', 'liveCall']);
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const { body, segments, tooLong, ready, failure, type, send } = useTextComposer(line.with, onSent);
  useEffect(() => {
    if (hasKeys()) inputRef.current?.focus();
  }, []);
  function onKeys(keys: string): boolean {
    const sends = keys === 'Mod+Enter' || (keys === 'Enter' && hasKeys());
    if (sends) send();
    return sends;
  }
  const { fromNumber, simulated } = line;
  const facts = [
    fromNumber && t('composer.from', { number: formatNumber(fromNumber) }),
    simulated && t('liveCall:simulated'),
  ];
  return (
    <>
      <Notice kind="error" message={failure && t('composer.failed', { reason: failure })} />
      <EditorPill
        label={t('composer.field')}
        placeholder={t('composer.field')}
        editor={{ text: body, marks: [], onText: type, onSelection: () => {} }}
        onKeys={onKeys}
        inputRef={inputRef}
      >
        <SendButton enabled={ready} saves={false} onPress={send} />
      </EditorPill>
      <View style={styles.facts}>
        <Text variant="caption" tone="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {segments > 0 && (
          <Text role={tooLong ? 'alert' : undefined} variant="caption" tone={tooLong ? 'danger' : 'secondary'}>
            {tooLong
              ? t('composer.tooLong', { max: limits.textSegments })
              : t('composer.segments', { count: segments })}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
  },
}));
