import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { passkeyRoutes as routes } from '@bpc/protocol';

const require = createRequire(import.meta.url);

/** Drives the passkey button of the sign-in page, and of the page on which a phone adds one. */
const script = `
const { browserSupportsWebAuthn, startAuthentication, startRegistration } = SimpleWebAuthnBrowser;
const form = document.getElementById('passkey');
const problem = document.getElementById('passkey-error');

async function post(path, body = {}) {
  const headers = { 'content-type': 'application/json' };
  const answer = await fetch(path, { method: 'POST', headers, body: JSON.stringify(body) });
  const json = answer.status === 204 ? {} : await answer.json();
  if (json.error) throw { reason: json.error.message };
  return json.options;
}

async function signIn() {
  const optionsJSON = await post('${routes.challengePasskey.path}');
  form.elements.passkey.value = JSON.stringify(await startAuthentication({ optionsJSON }));
  form.submit();
}

// The ticket works once, so its options are kept for another try.
let creation;
async function add() {
  creation ??= await post('${routes.startPasskey.path}', { ticket: location.hash.slice(1) });
  await post('${routes.finishPasskey.path}', await startRegistration({ optionsJSON: creation }));
  form.hidden = true;
  document.querySelector('h1').textContent = 'Passkey added';
  document.getElementById('back').click();
}

function explain({ reason, name }) {
  if (name === 'InvalidStateError') return 'This device already has a passkey for your account.';
  if (name === 'NotAllowedError') return 'That was cancelled, or took too long.';
  return reason ?? 'That did not work. Check your connection and try again.';
}

if (browserSupportsWebAuthn() && location.origin === form.dataset.site) form.hidden = false;
form.addEventListener('submit', (event) => {
  event.preventDefault();
  problem.textContent = '';
  (form.elements.passkey ? signIn : add)().catch((error) => {
    if (error.name !== 'AbortError') problem.textContent = explain(error);
  });
});
`;

export async function passkeyScript(): Promise<string> {
  const bundle = join(dirname(require.resolve('@simplewebauthn/browser')), '../dist/bundle/index.umd.min.js');
  return `${await readFile(bundle, 'utf8')}\n${script}`;
}
