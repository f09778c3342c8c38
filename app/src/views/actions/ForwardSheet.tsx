import { bodyField } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { QuoteBlock } from '@/components/chat/QuoteBlock';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { byTouch } from '@/device/pointer';
import { closeMessageDialog } from '@/hooks/actions/messageDialog';
import { forwardedPart, type ForwardTarget, useForward } from '@/hooks/actions/useForward';
import { useOffline } from '@/hooks/session/useOffline';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { confirm } from '@/stores/confirmStore';
import type { ShownMessage } from '@/sync/outbox/entry';
import { notify } from '@/utils/notify';
import { ForwardTargets } from './ForwardTargets';

const noteSchema = z.object({ note: bodyField });

interface ForwardSheetProps {
  message: ShownMessage;
}

/** Asks where a message goes, and then for a note to go with it. */
export function ForwardSheet({ message }: ForwardSheetProps): ReactElement {
  const { t } = useTranslation('actions');
  const forward = useForward(message);
  const offline = useOffline();
  const [target, setTarget] = useState<ForwardTarget>();
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: '' } });
  const { submit, busy, failure } = useSubmit(form, async ({ note }) => {
    if (!target) return;
    await forward(target, note);
    closeMessageDialog();
    notify(t(offline ? 'forwarding.queued' : 'forwarding.done', { title: target.title }));
  });

  async function close(): Promise<void> {
    const question = { title: t('forwarding.dropTitle'), confirmLabel: t('forwarding.drop'), destructive: true };
    if (!form.getValues('note').trim() || (await confirm(question))) closeMessageDialog();
  }

  return (
    <Sheet visible tall={!target} title={t('do.forward')} onClose={() => void close()}>
      {target ? (
        <>
          <SettingRow
            label={t('forwarding.to', { title: target.title })}
            trailing={
              <Button compact variant="link" label={t('forwarding.change')} onPress={() => setTarget(undefined)} />
            }
          />
          <QuoteBlock quote={forwardedPart(message)} lines={4} />
          <FormField
            control={form.control}
            name="note"
            label={t('forwarding.note')}
            autoFocus={!byTouch}
            onSubmitEditing={submit}
          />
          <Notice kind="error" message={failure} />
          <Button label={t('do.forward')} busy={busy} disabled={message.deletedAt !== null} onPress={submit} />
        </>
      ) : (
        <ForwardTargets onPick={setTarget} />
      )}
    </Sheet>
  );
}
