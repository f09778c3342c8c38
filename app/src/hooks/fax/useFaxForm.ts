import { type Fax, faxCoverSchema, faxRecipientField, faxRefusals, limits, notANumber, routes } from '@bpc/protocol';
import { parseParty } from '@bpc/protocol/numbers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { keyOf } from '@/api/queryKeys';
import { fileForm } from '@/device/fileForm';
import type { PickedFile } from '@/utils/fileShelf';
import { useDiscardGuard } from '../rooms/useDiscardGuard';
import { useMe } from '../session/useMe';
import { useApi } from '../session/useWorkspace';
import { useSubmit } from '../shell/useSubmit';

const draftSchema = z.object({
  to: faxRecipientField,
  files: z
    .array(z.custom<PickedFile>())
    .min(1, faxRefusals.nothing)
    .refine((files) => files.every(({ sizeBytes }) => sizeBytes <= limits.faxBytes), faxRefusals.tooLarge),
  withCover: z.boolean(),
  cover: faxCoverSchema,
});
type Draft = z.input<typeof draftSchema>;
export type FaxControl = Control<Draft, unknown, z.output<typeof draftSchema>>;

const blank: Draft = { to: '', files: [], withCover: false, cover: { to: '', from: '', note: '' } };

interface FaxForm extends ReturnType<typeof useSubmit> {
  control: FaxControl;
  /** How far sending has got. */
  stage?: string;
  sent?: Fax;
}

/** Makes the checks that need no server first, so that each error shows beside its field. */
function schemaFor(country: string | undefined): typeof draftSchema {
  return draftSchema.superRefine(({ to, files, withCover }, context) => {
    const pages = files.length + Number(withCover);
    if (to && !parseParty(to, country)) context.addIssue({ code: 'custom', path: ['to'], message: notANumber });
    if (pages <= limits.faxPages) return;
    context.addIssue({ code: 'custom', path: ['files'], message: faxRefusals.tooLong(pages) });
  });
}

/** A fax being written. Trying again uploads nothing twice, and sends the same fax only once. */
export function useFaxForm(): FaxForm {
  const { t } = useTranslation('fax', { keyPrefix: 'form' });
  const api = useApi();
  const queries = useQueryClient();
  const [uploadIds] = useState(() => new Map<PickedFile, string>());
  const [clientIds] = useState(() => new Map<string, string>());
  const [stage, setStage] = useState<string>();
  const [sent, setSent] = useState<Fax>();
  const form = useForm({ resolver: zodResolver(schemaFor(useMe()?.organisation.country)), defaultValues: blank });
  useDiscardGuard(form.formState.isDirty && !sent, { title: t('discard') });

  async function upload(file: PickedFile): Promise<string> {
    const input = { query: { name: file.name }, body: fileForm(file) };
    const id = uploadIds.get(file) ?? (await api.call(routes.uploadAttachment, input)).id;
    uploadIds.set(file, id);
    return id;
  }

  const submission = useSubmit(form, async ({ to, files, withCover, cover }) => {
    const attachmentIds: string[] = [];
    for (const file of files) {
      setStage(t('uploading', { number: attachmentIds.length + 1, count: files.length }));
      attachmentIds.push(await upload(file));
    }
    setStage(t('preparing'));
    const body = { to, attachmentIds, cover: withCover && cover };
    const clientId = clientIds.get(JSON.stringify(body)) ?? randomUUID();
    clientIds.set(JSON.stringify(body), clientId);
    const fax = await api.call(routes.sendFax, { body: { ...body, clientId } });
    queries.setQueryData(keyOf(routes.getFax, { params: { id: fax.id } }), fax);

    setSent(fax);
  });
  return { ...submission, control: form.control, stage: submission.busy ? stage : undefined, sent };
}
