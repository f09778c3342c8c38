import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { day, second } from '../../../platform/clock';
import type { Config } from '../../../platform/config';
import { sessionIdleMs } from '../sessions';
import { ticketLifeMs } from '../tickets';
import { originOf } from './origin';

/**
 * One of the server's cookies, which only routes under `/auth` read. Over HTTPS its name has a prefix that neither a
 * page on plain HTTP nor another subdomain can write, and which browsers accept only for the path `/`.
 */
class Cookie {
  constructor(
    private readonly name: string,
    private readonly lifeMs: number,
    private readonly sameSite: 'strict' | 'lax' = 'strict',
  ) {}

  nameFor(secure: boolean): string {
    return secure ? `__Host-${this.name}` : this.name;
  }

  read(request: FastifyRequest, config: Config): string | undefined {
    return request.cookies[this.formFor(request, config).name];
  }

  write(reply: FastifyReply, config: Config, value: string): void {
    const { name, ...options } = this.formFor(reply.request, config);
    void reply.setCookie(name, value, options);
  }

  clear(reply: FastifyReply, config: Config): void {
    const { name, ...options } = this.formFor(reply.request, config);
    void reply.clearCookie(name, options);
  }

  private formFor(request: FastifyRequest, config: Config): CookieSerializeOptions & { name: string } {
    const secure = request.protocol === 'https' || originOf(request, config).startsWith('https:');
    const name = this.nameFor(secure);
    const path = secure ? '/' : '/auth';
    return { name, path, httpOnly: true, sameSite: this.sameSite, secure, maxAge: this.lifeMs / second };
  }
}

export const refreshCookie = new Cookie('bpc_refresh', sessionIdleMs);
/** Marks a browser that has signed in before, which other people's wrong guesses then cannot hold up. */
export const passCookie = new Cookie('bpc_pass', 365 * day);
/** Marks a browser that has left for an identity provider. A strict one would be held back on the way home. */
export const ssoCookie = new Cookie('bpc_sso', ticketLifeMs, 'lax');
