import type { ErrorCode } from '@bpc/protocol';
import { LRUCache } from 'lru-cache';
import { minute } from './clock';
import type { Log } from './log';

/** Ids and addresses only: never an email, a name or a secret. */
interface SecurityEvents {
  signedIn: { way: 'password' | 'passkey' | 'sso' | 'setup' | 'invite' | 'reset'; userId: string; address: string };
  wrongPassword: { userId?: string; address?: string };
  wrongCode: { userId: string; address: string };
  refreshTokenReplayed: { userId: string; deviceId: string };
  passwordChanged: { userId: string };
  passkeyAdded: { userId: string };
  passkeyRemoved: { userId: string };
  apiTokenCreated: { userId: string };
  secondFactorOn: { userId: string };
  secondFactorOff: { userId: string };
  recoveryCodeUsed: { userId: string };
  ssoAccountReset: { userId: string };
  virusFound: { userId?: string; signature: string };
}

interface Refused {
  /** A route's pattern, or a socket event's name. */
  asked: string;
  code: ErrorCode;
  userId?: string;
  address?: string;
}

/** What an operator needs to trace a break-in. It is written at the default level too. */
export class SecurityLog {
  private readonly log: Log;
  private readonly recent = new LRUCache<string, true>({ max: 10_000, ttl: minute });

  constructor(log: Log) {
    this.log = log.child({ kind: 'security' }, { level: log.level === 'warn' ? 'info' : log.level });
  }

  record<Event extends keyof SecurityEvents>(event: Event, facts: SecurityEvents[Event]): void {
    this.log.info<object>(facts, event);
  }

  /** Notes a refusal that may mean abuse. The same one is written once a minute, so that a flood cannot fill the disk. */
  refused(facts: Refused): void {
    const { code, asked } = facts;
    const failsSignIn = asked.includes(' /auth/') && (code === 'unauthenticated' || code === 'link_expired');
    if (code !== 'forbidden' && code !== 'rate_limited' && !failsSignIn) return;
    const key = JSON.stringify(facts);
    if (this.recent.has(key)) return;
    this.recent.set(key, true);
    this.log.info(facts, 'refused');
  }
}
