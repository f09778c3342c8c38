import type { ImportedPerson, PeopleImport } from '@bpc/protocol';
import type { Handle } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import { issueInvitations } from '../invitations';
import type { People } from '../people';
import { numberUses } from '../store/numbers';
import { lockOrganisation, requireOrganisation } from '../store/organisations';
import { usersByEmail } from '../store/users';
import { emailTaken, numberTaken } from '../taken';
import { type PeopleFile, readPeopleFile } from './peopleFile';

/** A generous guess at what a person, with their invitation, adds to the database. */
const personBytes = 2048;

/** Sorts a file's people into the new, the known and those who clash with an account or an earlier row. */
async function compare(db: Handle, orgId: string, { people, skipped, ...remarks }: PeopleFile): Promise<PeopleImport> {
  const emails = people.map(({ email }) => email);
  const numbers = people.flatMap(({ businessNumber }) => businessNumber ?? []);
  const users = new Map((await usersByEmail(db, emails)).map((user) => [user.email, user]));
  const uses = new Map((await numberUses(db, numbers)).map((use) => [use.number, use]));
  const firstRows = new Map<string, number>();

  function clashOf({ email, businessNumber }: ImportedPerson): string | undefined {
    const [user, use] = [users.get(email), uses.get(businessNumber ?? '')];
    const repeated = [email, businessNumber].find((value) => value && firstRows.has(value));
    if (user) return emailTaken(user, orgId).message;
    if (repeated) return `${repeated} is already in row ${firstRows.get(repeated)}.`;
    return use && numberTaken(use, orgId).message;
  }

  const result: PeopleImport = { added: [], invitations: [], existing: [], skipped: [...skipped], ...remarks };
  for (const person of people) {
    const { row, email, businessNumber } = person;
    const reason = clashOf(person);
    if (users.get(email)?.orgId === orgId) result.existing.push({ row, email });
    else if (reason) result.skipped.push({ row, reason });
    else {
      result.added.push(person);
      for (const value of [email, businessNumber ?? email]) firstRows.set(value, row);
    }
  }
  result.skipped.sort((a, b) => a.row - b.row);
  return result;
}

/** Invites the people of a CSV file. Good rows go in together, whatever is wrong with others. */
export class Importer {
  constructor(
    private readonly platform: Platform,
    private readonly people: People,
  ) {}

  async preview(orgId: string, bytes: Buffer): Promise<PeopleImport> {
    return compare(this.platform.database, orgId, await this.read(orgId, bytes));
  }

  /** With no actor, it is the operator's doing. */
  async run(
    orgId: string,
    bytes: Buffer,
    actorId: string | null = null,
    origin = this.platform.config.publicUrl,
  ): Promise<PeopleImport> {
    const file = await this.read(orgId, bytes);
    this.platform.space.requireRoom(file.people.length * personBytes);
    return this.platform.database.write(async (tx) => {
      // The same file, sent twice at once, then finds its people known.
      await lockOrganisation(tx, orgId);
      const result = await compare(tx, orgId, file);
      const users = await this.people.addAll(tx, orgId, result.added);
      const invitations = await issueInvitations(tx, this.platform, users, actorId, origin);
      return {
        ...result,
        invitations: invitations.map((made, index) => ({ ...made, email: users[index]?.email ?? '' })),
      };
    });
  }

  private async read(orgId: string, bytes: Buffer): Promise<PeopleFile> {
    return readPeopleFile(bytes, (await requireOrganisation(this.platform.database, orgId)).country);
  }
}
