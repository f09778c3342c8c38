import { type ContactFileFormat, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure } from '@/api/describeFailure';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { saveFile } from '@/device/saving';
import { useApi } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';

/** A button that offers to import contacts, or to export them. */
export function ContactFilesMenu(): ReactElement {
  const { t } = useTranslation('contactFiles');
  const api = useApi();
  const goTo = useGoTo();
  const [open, setOpen] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn(format: ContactFileFormat) {
      const { path, ...file } = await api.call(routes.exportContacts, { body: { format } });
      await saveFile(api.serverUrl + path, { id: 'contacts', ...file });
      // Only now, since iOS cannot present its share sheet while this one is closing.
      setOpen(false);
    },
  });
  function close(): void {
    setOpen(false);
    reset();
  }
  function startImport(): void {
    close();
    goTo('ImportContacts');
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('menu')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('menu')} onClose={close}>
        <View>
          <SettingRow
            chevron
            icon="push-outline"
            label={t('import')}
            detail={t('importDetail')}
            onPress={startImport}
          />
          {(['csv', 'vcard'] as const).map((format) => (
            <SettingRow
              key={format}
              icon="download-outline"
              label={t(`export.${format}`)}
              detail={t(`export.${format}Detail`)}
              disabled={isPending}
              onPress={() => mutate(format)}
            />
          ))}
        </View>
        <Notice kind="error" message={error ? describeFailure(error) : undefined} />
      </Sheet>
    </>
  );
}
