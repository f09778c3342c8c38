import { limits, phoneRedirectUri } from '@bpc/protocol';
import { backAddress, type Flow, flowPath, forgotPath, ssoPath, withQuery } from './signInFlow';
import { signInStyles } from './signInStyles';

export const passkeyScriptPath = '/auth/passkeys.js';

/** The ways in that stand beside the password. */
interface OtherWays {
  sso: boolean;
  mail: boolean;
  passkeySite?: string;
}

export const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

export function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Business Phone Chat</title>
<link rel="icon" href="/app/icon.svg">
<style>${signInStyles}</style>
</head>
<body><main><p class="product">business phone chat</p><h1>${title}</h1>${content}</main></body>
</html>`;
}

/** Hidden until the script finds that the browser can use it. */
function passkeyForm(site: string, content: string, { action = '', error = '' } = {}): string {
  return `<form id="passkey" method="post" action="${escapeHtml(action)}" data-site="${escapeHtml(site)}" hidden>${content}
<p id="passkey-error" class="error" role="alert">${escapeHtml(error)}</p>
</form><script defer src="${passkeyScriptPath}"></script>`;
}

function otherWays(flow: Flow, { sso, passkeySite }: OtherWays, error?: string): string {
  const link = `<a class="button" href="${escapeHtml(ssoPath(flow))}">Continue with single sign-on</a>`;
  const passkey = '<input type="hidden" name="passkey"><button class="button">Use a passkey</button>';
  return (sso ? link : '') + (passkeySite ? passkeyForm(passkeySite, passkey, { action: flowPath(flow), error }) : '');
}

/** Ends an input's tag, and puts its error after it. */
export function faultOf(error: string | undefined): string {
  if (!error) return '>';
  return ` aria-invalid="true" aria-describedby="error">
<p id="error" class="error" role="alert">${escapeHtml(error)}</p>`;
}

/** The same whether the email has an account or not. The email is a field so that password managers see it. */
export function signInPage(flow: Flow, ways: OtherWays, errors: { password?: string; passkey?: string } = {}): string {
  const help = ways.mail
    ? `<a href="${escapeHtml(withQuery(forgotPath, flow))}">Forgot password</a>`
    : 'Forgot it, or never chose one? Ask your administrator for a new link.';
  return page(
    'Sign in',
    `<form method="post" action="${escapeHtml(flowPath(flow))}">
<div class="row"><label for="email">Work email</label><a href="${escapeHtml(backAddress(flow))}">Change email</a></div>
<input id="email" name="email" type="email" autocomplete="username" value="${escapeHtml(flow.email)}" readonly>
<label for="password">Password</label>
<input id="password" name="password" type="password" autocomplete="current-password"
  maxlength="${limits.passwordMaxLength}" required autofocus${faultOf(errors.password)}
<button type="submit">Sign in</button>
</form>
${otherWays(flow, ways, errors.passkey)}
<p class="hint">${help}</p>`,
  );
}

/** Follows a right password. The field takes a recovery code too, so it needs a keyboard with letters. */
export function codePage(flow: Flow, halfway: string, error?: string): string {
  return page(
    'Enter your code',
    `<form method="post" action="${escapeHtml(flowPath(flow))}">
<p>Open your authenticator app, and find the code for <strong>${escapeHtml(flow.email)}</strong>.</p>
<input type="hidden" name="halfway" value="${escapeHtml(halfway)}">
<div class="row"><label for="code">Code</label></div>
<input id="code" name="code" autocomplete="one-time-code" autocapitalize="none" spellcheck="false"
  maxlength="${limits.secondFactorCodeLength}" required autofocus${faultOf(error)}
<button type="submit">Sign in</button>
</form>
<p class="hint">Lost the app? Enter a recovery code instead, or ask your administrator.</p>
<a href="${escapeHtml(flowPath(flow))}">Back to sign-in</a>`,
  );
}

/** Where the phone app sends someone to make a passkey. */
export function newPasskeyPage(site: string): string {
  const content = `<p>Next time, sign in with your fingerprint, face or screen lock.</p><button>Add a passkey</button>`;
  return page(
    'Add a passkey',
    `${passkeyForm(site, content)}<a id="back" href="${phoneRedirectUri}">Back to the app</a>`,
  );
}

export function ssoFailurePage(reason: string, retryAddress: string, back: string): string {
  return page(
    'Sign-in did not finish',
    `<p role="alert">${escapeHtml(reason)}</p>
<a class="button main" href="${escapeHtml(retryAddress)}">Try again</a><a href="${escapeHtml(back)}">Back to the app</a>`,
  );
}

export function brokenLinkPage(title = 'This sign-in link is incomplete'): string {
  return page(title, '<a href="/app/">Start again</a>');
}
