import { limits, routes } from '@bpc/protocol';
import type { Api } from '../../../platform/http/api';
import { withFilePart } from '../../../platform/http/filePart';
import { addressOf } from '../../../platform/http/provenance';
import { sendBytes } from '../../../platform/http/sendBytes';
import type { Platform } from '../../../platform/platform';
import type { Accounts } from '../accounts';
import { linkOriginFor } from './origin';

/** A person's profile, ways in and devices, and what an administrator may do about the last two. */
export function serveSettings(accounts: Accounts, { config }: Platform, api: Api): void {
  const { profiles, photos, resets, enrolment, factorPolicy, singleSignOn, devices } = accounts;
  api.on(routes.updateMe, ({ caller, body }) => profiles.update(caller.userId, body));
  api.on(routes.listTimeZones, async () => ({ items: Intl.supportedValuesOf('timeZone'), more: false }));
  api.on(routes.setPhoto, ({ caller, request, reply }) =>
    withFilePart(request, reply, limits.photoBytes, ({ bytes }) => photos.receive(caller.userId, bytes)),
  );
  api.on(routes.removePhoto, ({ caller }) => photos.replace(caller.userId, null));
  api.on(routes.getPhoto, async ({ caller, params, request, reply }) =>
    sendBytes(request, reply, await photos.open(caller.orgId, params.id, params.photoId)),
  );

  api.on(routes.getSecurity, ({ caller }) => resets.securityOf(caller.userId));
  api.on(routes.changePassword, ({ caller, body }) => resets.change(caller, body));
  api.on(routes.startSecondFactor, ({ caller, body, request }) =>
    enrolment.start(caller, { ...body, address: addressOf(request) }),
  );
  api.on(routes.finishSecondFactor, async ({ caller, body }) => ({
    recoveryCodes: await enrolment.finish(caller, body.ticket, body.code),
  }));
  api.on(routes.removeSecondFactor, ({ caller, body, request }) =>
    enrolment.stop(caller, { ...body, address: addressOf(request) }),
  );
  api.on(routes.getTwoStepPolicy, ({ caller }) => factorPolicy.describe(caller));
  api.on(routes.requireTwoStep, ({ caller, body }) => factorPolicy.setRequired(caller, body.required));
  api.on(routes.createResetLink, ({ caller, params, body, request }) =>
    resets.linkFromAdministrator(caller, params.id, linkOriginFor(request, config), body.clearFactor),
  );
  api.on(routes.resetSsoAccount, ({ caller, params }) => singleSignOn.resetAccount(caller, params.id));

  api.on(routes.listDevices, ({ caller }) => devices.list(caller, caller.userId));
  api.on(routes.listPersonDevices, ({ caller, params }) => devices.list(caller, params.id));
  api.on(routes.removeDevice, ({ caller, params }) => devices.signOut(caller, params.id));
}
