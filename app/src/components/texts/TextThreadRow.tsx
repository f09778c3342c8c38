import type { TextLine, TextThread } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { useTextDraft } from '@/hooks/texts/useTextDraft';
import { makeStyles } from '@/theme';
import { listTime } from '@/utils/listTime';
import { CallerAvatar } from '../callList/CallerAvatar';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';
import { ListRow } from '../conversations/ListRow';

interface TextThreadRowProps {
  /** One that holds only my draft has no `last`. */
  thread: TextThread | TextLine;
  today: number;
  current: boolean;
  onOpen: () => void;
}

/** An outside party, with the newest text between us. */
export function TextThreadRow({ thread, today, current, onOpen }: TextThreadRowProps): ReactElement {
  const { t } = useTranslation(['texts', 'lines']);
  const styles = useStyles();
  const { title, detail, name, isSpam } = useCallerTitle()(thread);
  const draft = useTextDraft(thread.with);
  const typed = draft.body.trim();
  const { last, unseen = 0 }: Partial<TextThread> = thread;
  const showsDraft = typed !== '' && (!last || draft.unsent || (!current && unseen === 0));
  const failed = showsDraft ? draft.unsent : last?.status === 'failed';
  const said =
    last?.direction === 'inbound' ? last.body : t(failed ? 'notDelivered' : 'mine', { text: last?.body ?? '' });
  const preview = showsDraft ? t(failed ? 'notSent' : 'draft', { text: typed }) : said;
  const time = last && listTime(last.createdAt, today);
  const spoken = [title, detail, unseen > 0 && t('lines:unseen', { count: unseen }), preview, time];
  return (
    <ListRow
      aria-label={spoken.filter(Boolean).join(', ')}
      current={current}
      leading={<CallerAvatar {...{ name, isSpam }} />}
      onPress={onOpen}
    >
      <View style={styles.line}>
        <Text numberOfLines={name ? 1 : 2} weight={unseen > 0 ? 'semibold' : undefined} style={styles.words}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {time}
        </Text>
      </View>
      {isSpam && (
        <Text variant="small" tone="danger">
          {detail}
        </Text>
      )}
      <View style={styles.line}>
        <Text variant="small" tone={failed ? 'danger' : 'secondary'} numberOfLines={1} style={styles.words}>
          {preview}
        </Text>
        <Badge count={unseen} quiet={isSpam} />
      </View>
    </ListRow>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
}));
