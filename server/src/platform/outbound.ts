import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { useAgent } from 'request-filtering-agent';

const timeoutMs = 10_000;
const maxAnswerBytes = 2 ** 20;

/**
 * The one way to an address that a user supplied. Unless the operator lists its host, it must be HTTPS and must
 * lead to a public address, which is checked as the connection is made. Redirects are not followed.
 */
export function guardedRequest(
  allowedHosts: string[],
  url: string,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<string>> {
  const { hostname, protocol } = new URL(url);
  const listed = allowedHosts.includes(hostname);
  if (!listed && protocol !== 'https:') return Promise.reject(new Error('Only HTTPS addresses are allowed.'));
  const agent = listed ? undefined : useAgent(url);
  return axios.request({
    ...request,
    url,
    httpsAgent: agent,
    // A proxy would make the connection itself, out of the check's sight.
    proxy: false,
    maxRedirects: 0,
    maxContentLength: maxAnswerBytes,
    signal: AbortSignal.timeout(timeoutMs),
    responseType: 'text',
    validateStatus: null,
  });
}
