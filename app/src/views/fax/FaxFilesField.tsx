import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { FileCard } from '@/components/files/FileCard';
import { pickFiles } from '@/device/filePicker';
import type { FaxControl } from '@/hooks/fax/useFaxForm';
import { makeStyles } from '@/theme';
import type { PickedFile } from '@/utils/fileShelf';

interface FaxFilesFieldProps {
  control: FaxControl;
}

const isPhoto = ({ mime }: PickedFile): boolean => mime.startsWith('image/');

/** What a fax is made of: one PDF, or photos in the order of its pages. Choosing one kind replaces the other. */
export function FaxFilesField({ control }: FaxFilesFieldProps): ReactElement {
  const { t } = useTranslation('fax', { keyPrefix: 'form' });
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'files' });
  const { value: files, onChange } = field;
  function choose(kind: 'pdf' | 'photos'): void {
    const kept = kind === 'photos' ? files.filter(isPhoto) : [];
    pickFiles(kind).then((picked) => picked.length > 0 && onChange([...kept, ...picked]), notifyFailure);
  }
  return (
    <View role="group" aria-label={t('document')} style={styles.field}>
      <Text variant="label">{t('document')}</Text>
      {files.map((file, index) => (
        <FileCard
          key={index}
          style={styles.file}
          file={{ ...file, fileName: file.name }}
          detail={isPhoto(file) ? t('page', { number: index + 1 }) : undefined}
          trailing={
            <IconButton
              icon="close"
              size="md"
              label={t('remove', { name: file.name })}
              onPress={() => onChange(files.filter((other) => other !== file))}
            />
          }
        />
      ))}
      <View style={styles.choices}>
        <Button compact variant="secondary" icon="document-outline" label={t('pdf')} onPress={() => choose('pdf')} />
        <Button
          compact
          variant="secondary"
          icon="camera-outline"
          label={t('photos')}
          onPress={() => choose('photos')}
        />
      </View>
      <Notice kind="error" message={fieldState.error?.message} />
      <Text variant="small" tone="secondary">
        {t('limits', { pages: limits.faxPages, megabytes: limits.faxBytes / 2 ** 20 })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  field: { gap: space.sm },
  file: { width: '100%' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
