import type { FastifyInstance } from 'fastify';
import { addressOf } from '../../../platform/http/provenance';
import type { Platform } from '../../../platform/platform';
import type { Resets } from '../resets';
import { type Flow, flowPath, flowSchema, forgotPath } from './signInFlow';
import { brokenLinkPage, escapeHtml, page } from './signInPage';
import { sendPage, sendRefusal } from './signInReplies';

const backLink = (flow: Flow): string => `<a href="${escapeHtml(flowPath(flow))}">Back to sign-in</a>`;

function askPage(flow: Flow, error?: string): string {
  return page(
    'Forgot password',
    `<form method="post">
<p>Get a link at <strong>${escapeHtml(flow.email)}</strong>, and choose a new password with it.</p>
${error ? `<p class="error" role="alert">${escapeHtml(error)}</p>` : ''}
<button type="submit">Send me a link</button>
</form>${backLink(flow)}`,
  );
}

function sentPage(flow: Flow): string {
  return page(
    'Check your email',
    `<p>If <strong>${escapeHtml(flow.email)}</strong> has an account here, a link is on its way. It works for an hour.</p>
<p class="hint">Nothing after a few minutes? Look in your spam folder, or ask your administrator.</p>${backLink(flow)}`,
  );
}

/** The page that mails a reset link. It reads the same whether the email has an account or not. */
export function serveForgotPage(pages: FastifyInstance, resets: Resets, platform: Platform): void {
  pages.route({
    method: ['GET', 'POST'],
    url: forgotPath,
    handler: async (request, reply) => {
      const { data: flow } = flowSchema.safeParse(request.query);
      if (!flow) return sendPage(reply, 400, brokenLinkPage());
      if (request.method !== 'POST') return sendPage(reply, 200, askPage(flow));
      try {
        await resets.requestByMail(flow.email, addressOf(request));
        return sendPage(reply, 200, sentPage(flow));
      } catch (error) {
        return sendRefusal(reply, platform, error, (reason) => askPage(flow, reason));
      }
    },
  });
}
