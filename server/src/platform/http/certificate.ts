import { createPrivateKey, X509Certificate } from 'node:crypto';
import type { Config } from '../config';
import { readKeyFile } from '../keyFile';

export function readCertificate({ certFile, keyFile }: NonNullable<Config['tls']>): { cert: Buffer; key: Buffer } {
  const [cert, leaf] = readKeyFile('TLS_CERT', certFile, 'a PEM certificate', (bytes) => {
    return [bytes, new X509Certificate(bytes.toString())] as const;
  });
  const [key, privateKey] = readKeyFile('TLS_KEY', keyFile, 'a PEM key without a passphrase', (bytes) => {
    return [bytes, createPrivateKey(bytes)] as const;
  });
  if (!leaf.checkPrivateKey(privateKey))
    throw new Error('TLS_KEY is not the key of the first certificate in TLS_CERT.');
  return { cert, key };
}
