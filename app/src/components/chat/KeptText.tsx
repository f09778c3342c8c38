import { replaceReferences } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { copyText } from '@/device/clipboard';
import { useReferenceLabel } from '@/hooks/messaging/useReferenceLabel';
import { makeStyles } from '@/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface KeptTextProps {
  title: string;
  text: string;
  onDiscard?: () => void;
}

/** Something that I wrote and cannot send, ready to copy whole. */
export function KeptText({ title, text, onDiscard }: KeptTextProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const readable = replaceReferences(text, useReferenceLabel());
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Text variant="caption" tone="secondary">
          {title}
        </Text>
        <Text prose variant="small" selectable numberOfLines={4}>
          {readable}
        </Text>
      </View>
      <Button compact variant="link" label={t('unsent.copy')} onPress={() => void copyText(readable)} />
      {onDiscard && <Button compact variant="link" label={t('message.discard')} onPress={onDiscard} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
  },
  words: { flex: 1, minWidth: size.menu / 2, gap: space.xxs },
}));
