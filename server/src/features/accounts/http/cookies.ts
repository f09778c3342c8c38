import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { day, second } from '../../../platform/clock';
import type { Config } from '../../../platform/config';
import { originOf } from './origin';

export const refreshCookie = 'bpc_refresh';
/** Marks a browser that has signed in before, which other people's wrong guesses then cannot hold up. */
export const passCookie = 'bpc_pass';
/** Marks a browser that has left for an identity provider. */
export const ssoCookie = 'bpc_sso';

export function cookieOptions(request: FastifyRequest, config: Config, lifeMs = 365 * day): CookieSerializeOptions {
  const secure = request.protocol === 'https' || originOf(request, config).startsWith('https:');
  return { path: '/auth', httpOnly: true, sameSite: 'strict', secure, maxAge: lifeMs / second };
}
