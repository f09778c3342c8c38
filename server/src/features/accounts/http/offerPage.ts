import { type FactorOffer, limits } from '@bpc/protocol';
import { renderSVG } from 'uqr';
import { type Flow, flowPath } from './signInFlow';
import { escapeHtml, faultOf, page } from './signInPage';

/** The clear margin that the QR standard asks for, in modules. */
const quietZone = 4;

/** Follows a right password, where the organisation requires a second factor and the person has none. */
export function offerPage(flow: Flow, { key, uri, recoveryCodes, ticket }: FactorOffer, error?: string): string {
  return page(
    'Set up two-step sign-in',
    `<form method="post" action="${escapeHtml(flowPath(flow))}">
<p>Your organisation asks for a code from your phone after your password. Set this up once for <strong>${escapeHtml(flow.email)}</strong>.</p>
<input type="hidden" name="ticket" value="${escapeHtml(ticket)}">
<h2>1. Scan this with an authenticator app</h2>
<div class="qr" role="img" aria-label="QR code for your authenticator app">${renderSVG(uri, { border: quietZone, ecc: 'M' })}</div>
<p class="note">Or copy this key into the app:</p>
<p class="secret">${key.replace(/.{4}(?!$)/g, '$& ')}</p>
<h2>2. Save these recovery codes</h2>
<p class="note">If you lose your phone, each signs you in once. Keep them somewhere else. They are not shown again.</p>
<p class="secret">${recoveryCodes.join('\n')}</p>
<h2>3. Enter the code that the app shows</h2>
<div class="row"><label for="code">Six-digit code</label></div>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" spellcheck="false"
  maxlength="${limits.secondFactorCodeLength}" required${error ? ' autofocus' : ''}${faultOf(error)}
<button type="submit">Turn on and sign in</button>
</form>
<a href="${escapeHtml(flowPath(flow))}">Back to sign-in</a>`,
  );
}
