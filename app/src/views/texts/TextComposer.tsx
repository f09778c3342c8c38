import { limits, type TextLine } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { PlainPill } from '@/components/composer/PlainPill';
import { useTextComposer } from '@/hooks/texts/useTextComposer';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';

interface TextComposerProps {
  line: TextLine;
  onSent: () => void;
}

/** The pill in which a text is written, over the number that it comes from and its count of segments. */
export function TextComposer({ line, onSent }: TextComposerProps): ReactElement {
  const { t } = useTranslation(['texts', 'liveCall']);
  const styles = useStyles();

  const { body, segments, tooLong, ready, failure, type, send } = useTextComposer(line.with, onSent);

  const { fromNumber, simulated } = line;
  const facts = [
    fromNumber && t('composer.from', { number: formatNumber(fromNumber) }),
    simulated && t('liveCall:simulated'),
  ];
  return (
    <>
      <Notice kind="error" message={failure} />
      <PlainPill label={t('composer.field')} text={body} onText={type} ready={ready} onSend={send} />
      <View style={styles.facts}>
        <Text variant="caption" tone="secondary">
          {joinFacts(facts)}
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
