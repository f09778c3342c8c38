import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { useAgent } from 'request-filtering-agent';

const timeoutMs = 10_000;
const maxAnswerBytes = 2 ** 20;
/** Node's own agents keep connections, and a request on one that the other end has just closed fails for no reason. */
const plainAgents = { http: new HttpAgent({ keepAlive: false }), https: new HttpsAgent({ keepAlive: false }) };

const operatorsList = 'ask whoever runs this server to add its host to OUTBOUND_ALLOW';

/** By the error's code and message, in this order. */
const explanations: [sign: RegExp, sentence: (host: string) => string][] = [
  [/Only HTTPS/, (host) => `${host} is not an https address. Use one, or ${operatorsList}.`],
  [/DNS lookup .* is not allowed/, (host) => `${host} is a private address. To use it, ${operatorsList}.`],
  [/^(ENOTFOUND|EAI_AGAIN)/, (host) => `The name ${host} was not found. Check its spelling.`],
  [/^ECONNREFUSED/, (host) => `${host} refused the connection. Check the port, and that it is running.`],
  [/^(ERR_CANCELED|ETIMEDOUT)/, (host) => `${host} did not answer in time.`],
  [/^\w*(CERT|_SIGNATURE)/, (host) => `The certificate of ${host} is not trusted, has expired or is for another name.`],
  [/^(EPROTO|ERR_SSL)/, (host) => `${host} does not speak https on this port.`],
  [/maxContentLength/, (host) => `The answer from ${host} was too large.`],
];

/** Why a guarded request failed, in a sentence. The error itself holds the request's secrets, so never log it. */
export function explainFailure(error: unknown, url: string): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  const { host } = new URL(url);
  const explanation = explanations.find(([sign]) => sign.test(`${code} ${message}`));
  return explanation?.[1](host) ?? `The connection to ${host} failed.`;
}

/**
 * The one way to an address that a user supplied. Unless the operator lists its host, it must be HTTPS and must
 * lead to a public address, which is checked as the connection is made. Redirects are not followed. A request's
 * own `signal` and `maxContentLength` replace the usual limits of time and size.
 */
export function guardedRequest(
  allowedHosts: string[],
  url: string,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<string>> {
  const { hostname, protocol } = new URL(url);
  const listed = allowedHosts.includes(hostname);
  if (!listed && protocol !== 'https:') return Promise.reject(new Error('Only HTTPS addresses are allowed.'));
  const agent = listed ? plainAgents.https : useAgent(url);
  return axios.request({
    maxContentLength: maxAnswerBytes,
    signal: AbortSignal.timeout(timeoutMs),
    ...request,
    url,
    httpAgent: plainAgents.http,
    httpsAgent: agent,
    // A proxy would make the connection itself, out of the check's sight.
    proxy: false,
    maxRedirects: 0,
    responseType: 'text',
    validateStatus: null,
  });
}
