import { type Contact, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { isRefusedAs } from '@/api/failure';
import { useRequest } from '../session/useRequest';
import { useKeptContacts } from './useKeptContacts';

interface OneContact {
  /** Its copy on the device stands in for it at first, and offline. */
  contact: Contact | undefined;
  /** It has been deleted. The request still holds what it was. */
  gone: boolean;
  request: UseQueryResult<Contact>;
}

export function useContact(id: string): OneContact {
  const request = useRequest(routes.getContact, { params: { id } }, { gcTime: 60_000 });
  const kept = useKeptContacts().data?.items.find((contact) => contact.id === id);
  const gone = isRefusedAs(request.error, 'not_found', 'invalid');
  return { request, gone, contact: gone ? undefined : (request.data ?? kept) };
}
