import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { keepsFocus } from '@/device/typing';
import { useEngine } from '@/hooks/session/useWorkspace';
import { useLayout } from '@/hooks/shell/useLayout';
import type { KeptFile } from '@/sync/files/keptFile';
import { makeStyles } from '@/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { UploadCard } from './UploadCard';

const quiet = { size: 'md', tone: 'secondary' } as const;

interface FileTrayProps {
  files: KeptFile[];
}

/** The files of the message being written: one row to swipe on a phone, and wrapped rows when wide. */
export function FileTray({ files }: FileTrayProps): ReactElement {
  const { t } = useTranslation('attaching');
  const styles = useStyles();
  const { wide } = useLayout();
  const { trays, uploads } = useEngine();
  const list = useRef<ScrollView>(null);
  const countShown = useRef(0);
  const failures = useStore(
    uploads.statuses,
    useShallow((all) => files.map(({ id }) => (all[id]?.state === 'failed' ? all[id].reason : undefined))),
  );

  function showNewest(): void {
    if (files.length > countShown.current) list.current?.scrollToEnd({ animated: false });
    countShown.current = files.length;
  }

  const buttons = (file: KeptFile, failed: boolean): ReactElement => (
    <>
      {failed && (
        <IconButton
          {...quiet}
          icon="refresh"
          label={t('retry', { name: file.name })}
          onPress={() => uploads.start(file)}
        />
      )}
      <IconButton
        {...quiet}
        icon="close"
        label={t('remove', { name: file.name })}
        onPress={() => void trays.remove([file])}
      />
    </>
  );
  const reason = failures.find(Boolean);
  const name = files[failures.indexOf(reason)]?.name ?? '';
  return (
    <View role="group" aria-label={t('tray')} style={styles.tray} {...keepsFocus}>
      <ScrollView
        ref={list}
        onContentSizeChange={showNewest}
        horizontal={!wide}
        keyboardShouldPersistTaps="always"
        style={wide && styles.rows}
        contentContainerStyle={[styles.cards, wide && styles.wrapped]}
      >
        {files.map((file, index) => (
          <UploadCard key={file.id} file={file} style={styles.card} trailing={buttons(file, !!failures[index])} />
        ))}
      </ScrollView>
      {reason !== undefined && (
        <Text role="alert" variant="caption" tone="danger">
          {t('failure', { name, reason })}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  tray: { gap: space.xs, marginBottom: space.sm },
  rows: { maxHeight: 3 * size.header + 2 * space.sm },
  cards: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  card: { width: size.menu, flexGrow: 1 },
}));
