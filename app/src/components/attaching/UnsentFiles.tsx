import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUnsentActions } from '@/hooks/chat/useUnsentActions';
import { useEngine } from '@/hooks/session/useWorkspace';
import { filesOfEntry, type OutboxEntry } from '@/sync/outbox/entry';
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
  const files = filesOfEntry(entry);
  // Once every file is up, the server may have the message already.
  const uploading = useStore(useEngine().uploads.finished.store, (done) => files.some(({ id }) => !done.has(id)));
  if (files.length === 0) return null;
  return (
    <View style={styles.files}>
      {files.map((file) => (
        <UploadCard key={file.id} file={file} />
      ))}
      {uploading && !entry.failure && <Button compact variant="link" label={t('cancelSending')} onPress={cancel} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  files: { maxWidth: '100%', alignItems: 'flex-end', gap: space.xs, marginTop: space.xs },
}));
