import type { IncomingMessage, ServerResponse } from 'node:http';
import helmet from 'helmet';
import type { Config } from '../config';

/** A Content-Security-Policy that forbids everything but what is named. */
export function contentPolicy(allowed: Record<string, string> = {}): string {
  const closed = ['default-src', 'base-uri', 'form-action', 'frame-ancestors'].map((name) => [name, "'none'"] as const);
  return [...new Map([...closed, ...Object.entries(allowed)])].map((entry) => entry.join(' ').trim()).join('; ');
}

const permissionsPolicy = [
  ...['camera', 'microphone', 'display-capture'].map((feature) => `${feature}=(self)`),
  ...['geolocation', 'payment', 'usb', 'serial', 'hid', 'midi'].map((feature) => `${feature}=()`),
].join(', ');

export type AddHeaders = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

/** What every answer starts with. A page or a file that needs more replaces the policy, or allows caching, by itself. */
export function securityHeaders({ publicUrl }: Config): AddHeaders {
  const policy = contentPolicy();
  const addUsual = helmet({
    // A company may run this on a name whose subdomains still serve plain HTTP.
    hsts: publicUrl.startsWith('https:') && { includeSubDomains: false },
    contentSecurityPolicy: false,
    xFrameOptions: { action: 'deny' },
  });
  return (request, response, next) => {
    response.setHeader('content-security-policy', policy);
    response.setHeader('permissions-policy', permissionsPolicy);
    response.setHeader('cache-control', 'no-store');
    addUsual(request, response, () => next());
  };
}
