import { emailField, isGone, Refusal } from '@bpc/protocol';
import type { Caller } from '../../../platform/caller';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';
import { notFound } from '../../../platform/refusals';
import { hashSecret, newSecret } from '../../../platform/secrets';
import { audit } from '../audit';
import { reportCredentialChange } from '../notices';
import type { People } from '../people';
import type { SignIn } from '../signIn';
import { requireUser, usersByEmail } from '../store/users';
import { Tickets } from '../tickets';
import type { Checks } from './providerClient';
import type { Providers } from './providers';
import { providerForEmail, type ProviderRow, updateProvider } from './store';
import { claimSubject, deleteSubjectsOf } from './subjects';

/** Who is signing in, and from where. A trial proves an administrator's settings, and opens no session. */
export interface Errand {
  email: string;
  app: 'web' | 'phone';
  state?: string;
  codeChallenge?: string;
  trial?: boolean;
}

interface Visitor {
  address: string;
  /** A secret in a cookie, so that the browser that comes back is the one that left. */
  browser: string;
  redirectUri: string;
  afresh: boolean;
}

/** A sign-in that is away at the provider. */
export interface Trip extends Pick<ProviderRow, 'orgId' | 'revision'> {
  errand: Errand;
  checks: Omit<Checks, 'state'>;
  browserHash: string;
}

/** Signs people in through their organisation's provider. */
export class SingleSignOn {
  private readonly trips: Tickets<Trip>;
  private readonly startLimit: RateLimit;

  constructor(
    private readonly platform: Platform,
    people: People,
    private readonly providers: Providers,
    private readonly signIn: SignIn,
  ) {
    this.trips = new Tickets(platform, 'single sign-on');
    // Each start is a request to the provider. A whole office can share one address.
    this.startLimit = platform.rateLimit({ name: 'sso-starts', uses: 300, seconds: 60 });
    people.removed.listen(async (tx, { userId, how }) => {
      if (how === 'deleted') await deleteSubjectsOf(tx, userId);
    });
  }

  /** What the sign-in page offers for an email. */
  async offerFor(email: string): Promise<{ required: boolean } | undefined> {
    const provider = await providerForEmail(this.platform.database, email);
    return provider && { required: Boolean(provider.requiredSince) };
  }

  /** The provider's address, to send the browser to. */
  async start(errand: Errand, { address, browser, redirectUri, afresh }: Visitor): Promise<string> {
    await this.startLimit.use(address);
    const provider = await providerForEmail(this.platform.database, errand.email);
    if (!provider) throw new Refusal('not_found', 'Single sign-on is not set up for this email.');
    const client = await this.providers.clientFor(provider);
    const { orgId, revision } = provider;
    const checks = { redirectUri, nonce: newSecret(), verifier: newSecret() };
    const state = await this.trips.issue({ orgId, revision, errand, checks, browserHash: hashSecret(browser) });
    return client.signInUrl({ ...checks, state }, errand.email, afresh);
  }

  /** The trip that a `state` stands for. It answers once, and only the browser that set out. */
  async resume(state: string, browser: string): Promise<Trip | undefined> {
    const trip = await this.trips.spend(state);
    return trip?.browserHash === hashSecret(browser) ? trip : undefined;
  }

  /** A sign-in code, or nothing after a trial. */
  async finish(
    { orgId, revision, errand, checks }: Trip,
    state: string,
    query: string,
    address: string,
  ): Promise<string | undefined> {
    const { database } = this.platform;
    const provider = await this.providers.of(orgId);
    if (provider?.revision !== revision) throw new Refusal('conflict', 'Single sign-on has just changed. Try again.');
    const client = await this.providers.clientFor(provider);
    const { subject, email: vouchedFor } = await client.verifiedAccount({ ...checks, state }, query);
    // Lower-casing turns some other alphabets' letters into ASCII ones, which would make a stranger's address match.
    if (/[^ -~]/.test(vouchedFor) || emailField.safeParse(vouchedFor).data !== errand.email) {
      throw new Refusal('forbidden', `The provider signed you in as ${vouchedFor.slice(0, 254)}, not ${errand.email}.`);
    }
    const [user] = await usersByEmail(database, [errand.email]);
    if (user?.orgId !== orgId || isGone(user)) {
      throw new Refusal('forbidden', `${errand.email} has no account here. Ask your administrator for an invitation.`);
    }
    const { issuer, clientId } = provider;
    if (!(await claimSubject(database, { userId: user.id, issuer, clientId, subject }))) {
      throw new Refusal(
        'forbidden',
        `${errand.email} has signed in here with another account at the provider. If yours is new, ask your administrator to reset your single sign-on.`,
      );
    }
    if (!errand.trial) return this.signIn.issueCode(user, { way: 'sso', address }, errand.codeChallenge);
    if (user.role === 'admin') await updateProvider(database, provider, { triedBy: user.id });
    return undefined;
  }

  /** The next account that comes with the person's email becomes theirs. */
  resetAccount({ orgId, userId: actorId }: Caller, userId: string): Promise<void> {
    const { database, clock } = this.platform;
    return database.write(async (tx) => {
      if ((await requireUser(tx, userId)).orgId !== orgId) throw notFound('person');
      if (!(await deleteSubjectsOf(tx, userId))) return;
      await audit(tx, clock, [{ orgId, actorId, action: 'user.ssoReset', subjectId: userId }]);
      await reportCredentialChange(tx, this.platform, userId, 'ssoAccountReset');
    });
  }
}
