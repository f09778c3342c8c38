import { expect, test } from 'vitest';
import { findReach } from '../../src/features/recordings/capture/reach';
import { readConfig } from '../../src/platform/config';

const reachWith = (settings: Record<string, string>) => findReach(readConfig(settings));

test('the recorder is reachable from where the server is', async () => {
  expect(await reachWith({})).toEqual({ announced: ['127.0.0.1'], bound: '127.0.0.1' });
  const PUBLIC_URL = 'https://203.0.113.7';
  expect(await reachWith({ HOST: '10.0.0.5', PUBLIC_URL })).toEqual({
    announced: ['10.0.0.5', '203.0.113.7'],
    bound: '10.0.0.5',
  });
  for (const HOST of ['0.0.0.0', '127.0.0.1'])
    expect(await reachWith({ HOST, PUBLIC_URL })).toEqual({ announced: expect.arrayContaining(['203.0.113.7']) });
  expect(await reachWith({ PUBLIC_URL, RECORDER_ADDRESS: '203.0.113.8' })).toEqual({ announced: ['203.0.113.8'] });
});

test('wrong settings are named', () => {
  expect(() => readConfig({ RECORDER_PORTS: '5000-4000' })).toThrow('Use a range of ports');
  expect(() => readConfig({ RECORDER_ADDRESS: 'example.com' })).toThrow('Use IP addresses');
});
