// The two kinds of code: an authenticator app's six digits (RFC 6238), and recovery codes.
import { randomBytes } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { hashSecret } from '../../../platform/secrets';

/** Enough that no throttle or slow hash is needed against guessing. */
const recoveryBytes = 14;
const recoveryCodeCount = 10;

/** Leaves out spaces and dashes, and reads wide digits and capitals as plain ones. */
const tidy = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toLowerCase();

export const newKey = (): string => new Secret({ size: 20 }).base32;

/** The address that a QR code holds. */
export function uriOf(key: string, email: string): string {
  return new TOTP({ issuer: 'Business Phone Chat', label: email, secret: key }).toString();
}

/** The half-minute that a code belongs to. The one before and the one after count too, for clocks that differ. */
export function stepOf(key: string, typed: string, now: Date): number | undefined {
  const timestamp = now.getTime();
  const drift = TOTP.validate({ token: tidy(typed), secret: Secret.fromBase32(key), timestamp, window: 1 });
  return drift === null ? undefined : TOTP.counter({ timestamp }) + drift;
}

export function newRecoveryCodes(): string[] {
  return Array.from({ length: recoveryCodeCount }, () =>
    randomBytes(recoveryBytes)
      .toString('hex')
      .replace(/.{4}(?!$)/g, '$&-'),
  );
}

export const isRecoveryCode = (typed: string): boolean => tidy(typed).length === recoveryBytes * 2;
export const hashRecoveryCode = (typed: string): string => hashSecret(tidy(typed));
