import { examine } from '../../src/cli/doctor';
import { scratchDir } from '../support/storage';

/** What the doctor says of each part, as "status: message". No finding may repeat a secret. */
export async function findings(settings: Record<string, string>, webAppDir = scratchDir()) {
  const found = await examine({ DATA_DIR: scratchDir(), ...settings }, webAppDir);
  const said = Object.fromEntries(found.map(({ part, status, message }) => [part, `${status}: ${message}`]));
  const secrets = Object.entries(settings).map(([name, value]) =>
    name.includes('SECRET') ? value : URL.canParse(value) && new URL(value).password,
  );
  if (secrets.some((secret) => secret && JSON.stringify(said).includes(secret))) throw new Error('A secret was shown.');
  return said;
}
