import { type Contact, contactFormSchema, namelessContact, notANumber, routes } from '@bpc/protocol';
import { formatNumber, parseParty } from '@bpc/protocol/numbers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, type Resolver, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { isRefusedAs } from '@/api/failure';
import { keyOf } from '@/api/queryKeys';
import { type ContactDraft, draftOf, mergeDrafts } from '@/utils/contactDraft';
import { useDiscardGuard } from '../rooms/useDiscardGuard';
import { useMe } from '../session/useMe';
import { useApi } from '../session/useWorkspace';
import { useSubmit } from '../shell/useSubmit';

type Parsed = z.output<typeof contactFormSchema>;
export type ContactControl = Control<ContactDraft, unknown, Parsed>;

interface ContactEditor extends ReturnType<typeof useSubmit> {
  control: ContactControl;
  /** What somebody else did to the contact while it was being edited. */
  news?: string;
  saved?: Contact;
}

/** Makes the server's own checks first, so that each error shows beside its field. Empty number rows are dropped. */
function resolverFor(country: string | undefined): Resolver<ContactDraft, unknown, Parsed> {
  const schema = contactFormSchema
    .superRefine(({ name, company, numbers }, context) => {
      if (!name && !company) context.addIssue({ code: 'custom', path: ['name'], message: namelessContact });
      numbers.forEach(({ number }, index) => {
        if (!number || parseParty(number, country)) return;
        context.addIssue({ code: 'custom', path: ['numbers', index, 'number'], message: notANumber });
      });
    })
    .transform((form) => ({ ...form, numbers: form.numbers.filter(({ number }) => number) }));
  return zodResolver(schema as z.ZodType<Parsed, ContactDraft>);
}

function firstDraft(contact: Contact | undefined, extra: string | undefined): ContactDraft {
  const draft = draftOf(contact);
  const isNew = extra && !contact?.numbers.some(({ number }) => number === extra);
  if (isNew || draft.numbers.length === 0) draft.numbers.push({ number: formatNumber(extra ?? ''), label: '' });
  return draft;
}

/** Adds a contact or edits one, perhaps with a further number filled in. An edit never replaces another unseen. */
export function useContactEditor(contact: Contact | undefined, extraNumber: string | undefined): ContactEditor {
  const { t } = useTranslation('contacts', { keyPrefix: 'form' });
  const api = useApi();
  const queries = useQueryClient();
  const [base, setBase] = useState(contact);
  const [newId] = useState(() => randomUUID());
  const [news, setNews] = useState<string>();
  const [saved, setSaved] = useState<Contact>();
  const resolver = resolverFor(useMe()?.organisation.country);
  const form = useForm({ resolver, defaultValues: firstDraft(contact, extraNumber) });
  useDiscardGuard(form.formState.isDirty && !saved);

  function takeIn(latest: Contact): void {
    const theirs = draftOf(latest);
    const { merged, clashes } = mergeDrafts(draftOf(base), form.getValues(), theirs);
    form.reset(merged, { keepDefaultValues: true });
    for (const field of clashes) {
      form.setError(field, { message: theirs[field] ? t('theirs', { value: theirs[field] }) : t('cleared') });
    }
    setBase(latest);
    setNews(t('changed'));
  }

  /** The id stays the same, so saving again after a lost reply makes no second contact. */
  async function create(body: Parsed): Promise<Contact | undefined> {
    try {
      return await api.call(routes.createContact, { body: { ...body, id: newId } });
    } catch (error) {
      if (!isRefusedAs(error, 'conflict')) throw error;
      takeIn(await api.call(routes.getContact, { params: { id: newId } }));
      return undefined;
    }
  }

  async function update({ id, rev }: Contact, body: Parsed): Promise<Contact | undefined> {
    try {
      return await api.call(routes.updateContact, { params: { id }, body: { ...body, rev } });
    } catch (error) {
      if (isRefusedAs(error, 'conflict')) takeIn(await api.call(routes.getContact, { params: { id } }));
      else if (isRefusedAs(error, 'not_found')) {
        setBase(undefined);
        setNews(t('deleted'));
      } else throw error;
      return undefined;
    }
  }

  const submission = useSubmit(form, async (body) => {
    const stored = await (base ? update(base, body) : create(body));
    if (!stored) return;
    queries.setQueryData(keyOf(routes.getContact, { params: { id: stored.id } }), stored);
    void queries.invalidateQueries({ queryKey: keyOf(routes.listContacts) });
    setSaved(stored);
  });
  return { ...submission, control: form.control, news, saved };
}
