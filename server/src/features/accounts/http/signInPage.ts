import { limits } from '@bpc/protocol';
import { backAddress, type Flow, flowPath } from './signInFlow';
import { signInStyles } from './signInStyles';

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function page(title: string, content: string): string {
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

/** The same for every email, whether it has an account or not. The email is a field so that password managers see it. */
export function passwordPage(flow: Flow, error?: string): string {
  return page(
    'Sign in',
    `<form method="post" action="${escapeHtml(flowPath(flow))}">
<div class="row"><label for="email">Work email</label><a href="${escapeHtml(backAddress(flow))}">Change email</a></div>
<input id="email" name="email" type="email" autocomplete="username" value="${escapeHtml(flow.email)}" readonly>
<label for="password">Password</label>
<input id="password" name="password" type="password" autocomplete="current-password"
  maxlength="${limits.passwordMaxLength}" required autofocus${error ? ' aria-invalid="true" aria-describedby="error"' : ''}>
${error ? `<p id="error" class="error" role="alert">${escapeHtml(error)}</p>` : ''}
<button type="submit">Sign in</button>
</form>
<p class="hint">Forgot it, or never chose one? Ask your administrator for a new link.</p>`,
  );
}

export function brokenLinkPage(): string {
  return page('This sign-in link is incomplete', '<a href="/app/">Start again</a>');
}
