import { type Contact, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { isRefusedAs } from '@/api/failure';
import { useRequest } from '../session/useRequest';

/** One contact. If it is deleted while open, it is `gone`, and the request still holds what it was. */
export function useContact(id: string): { request: UseQueryResult<Contact>; gone: boolean } {
  const request = useRequest(routes.getContact, { params: { id } }, { gcTime: 60_000 });
  return { request, gone: isRefusedAs(request.error, 'not_found', 'invalid') };
}
