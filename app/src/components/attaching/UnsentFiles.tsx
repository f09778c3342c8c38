import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnsentFiles } from '@/hooks/attaching/useUnsentFiles';
import { useUnsentActions } from '@/hooks/chat/useUnsentActions';
import type { OutboxEntry } from '@/sync/outbox/entry';
import { makeStyles } from '@/theme';
import { Button } from '../common/Button';
import { UploadCard } from './UploadCard';

interface UnsentFilesProps {
  entry: OutboxEntry;
}

/** The files of a message that is still in the outbox. */
export function UnsentFiles({ entry }: UnsentFilesProps): ReactElement | null {
  const { t } = useTranslation('attaching');
  const styles = useStyles();
  const { cancel } = useUnsentActions(entry);
  const { files, cancellable } = useUnsentFiles(entry);
  if (files.length === 0) return null;
  return (
    <View style={styles.files}>
      {files.map((file) => (
        <UploadCard key={file.id} file={file} />
      ))}
      {cancellable && <Button compact variant="link" label={t('cancelSending')} onPress={cancel} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  files: { maxWidth: '100%', alignItems: 'flex-end', gap: space.xs, marginTop: space.xs },
}));
