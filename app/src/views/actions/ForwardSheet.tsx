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
  const [leaving, setLeaving] = useState(false);
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: '' } });
  const { submit, busy, failure } = useSubmit(form, async ({ note }) => {
    if (!target) return;
    await forward(target, note);
    closeMessageDialog();
    notify(t(offline ? 'forwarding.queued' : 'forwarding.done', { title: target.title }));
  });

  // Asked in this same sheet, since iOS shows no dialog over another.
  if (leaving) {
    return (
      <Sheet visible title={t('forwarding.dropTitle')} onClose={() => setLeaving(false)}>
        <Button variant="danger" label={t('forwarding.drop')} onPress={closeMessageDialog} />
        <Button variant="secondary" label={t('forwarding.keep')} onPress={() => setLeaving(false)} />
      </Sheet>
    );
  }

  const close = (): void => (form.getValues('note').trim() ? setLeaving(true) : closeMessageDialog());
  return (
    <Sheet visible tall={!target} title={t('do.forward')} onClose={close}>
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
