import { Command } from 'commander';
import { version } from '../../../package.json';
import { print, type Result } from './output';

// Each command loads its code when it runs, so that none pays for the others.
const accountCommands = (): Promise<typeof import('./accountCommands')> => import('./accountCommands');
const backupCommands = (): Promise<typeof import('./backupCommands')> => import('./backupCommands');
const carrierCommands = (): Promise<typeof import('./carrierCommands')> => import('./carrierCommands');

/** An action that is given its command's arguments and options, and whose results are printed. */
function printing(run: (args: string[], options: object) => Promise<Result[]>): (this: Command) => Promise<void> {
  return async function () {
    print(this, await run(this.args, this.opts()));
  };
}

export function createProgram(webAppDir: string): Command {
  const program = new Command('business-phone-chat')
    .description('Self-hosted team messaging. Settings come from the environment: see docs/running.md.')
    .version(version)
    .option('--json', 'print one JSON object a line')
    .configureHelp({ showGlobalOptions: true });

  program
    .command('start')
    .description('run the server')
    .action(printing(async () => (await import('./start')).start(webAppDir)));

  program
    .command('doctor')
    .description('check the settings and each part, change nothing, and say what to do')
    .action(printing(async () => (await import('./doctor')).doctor(webAppDir)));

  const org = program.command('org').description('create and change organisations');
  org
    .command('create')
    .description('create an organisation')
    .requiredOption('--name <name>', 'its name')
    .requiredOption('--plan <plan>', 'basic, standard or premium')
    .requiredOption('--country <code>', 'two letters, such as GB')
    .option('--time-zone <zone>', 'such as Europe/London', 'UTC')
    .action(printing(async (_, options) => (await accountCommands()).createOrganisation(options)));
  org
    .command('set <org-id>')
    .description('change an organisation, or with no options show it')
    .option('--plan <plan>', 'basic, standard or premium')
    .option('--status <status>', 'active, past_due or cancelled')
    .option('--country <code>', 'two letters, such as GB')
    .action(printing(async ([id], options) => (await accountCommands()).changeOrganisation({ id, ...options })));

  const user = program.command('user').description('add people and reset their passwords');
  user
    .command('add')
    .description('add a person, and print their invitation link')
    .requiredOption('--org <org-id>', 'their organisation')
    .requiredOption('--email <email>', 'their work email')
    .requiredOption('--name <name>', 'their name')
    .option('--admin', 'make them an administrator')
    .option('--number <e164>', 'their business number, such as +12025550100')
    .action(printing(async (_, options) => (await accountCommands()).addUser(options)));
  user
    .command('import <file>')
    .description('add the people of a CSV file (name, email, optional role and number), and print their links')
    .requiredOption('--org <org-id>', 'their organisation')
    .option('--preview', 'only show who would be added')
    .action(printing(async ([file], options) => (await accountCommands()).importUsers({ file, ...options })));
  user
    .command('reset <email>')
    .description('print a link with which a person chooses a new password, and which turns their two-step sign-in off')
    .action(printing(async ([email]) => (await accountCommands()).resetUser({ email })));

  program
    .command('token <emails...>')
    .description('sign people in for a script, as a device that they can see and remove')
    .action(printing(async (emails) => (await accountCommands()).issueTokens(emails)));

  const carrier = program.command('carrier').description('play the outside world on the simulated line');
  carrier
    .command('ring')
    .description('make an inbound call')
    .requiredOption('--from <number>', 'a number, a name, or Anonymous')
    .requiredOption('--to <number>', 'a business number, such as +12025550100')
    .option('--voicemail <file>', 'an audio file to leave if nobody answers')
    .option('--hang-up-after <seconds>', 'give up if nobody has answered by then')
    .action(printing(async (_, options) => (await carrierCommands()).ring(options)));
  carrier
    .command('text')
    .description('deliver an inbound text')
    .requiredOption('--from <number>', 'a number, a short code, a name, or Anonymous')
    .requiredOption('--to <number>', 'a business number, such as +12025550100')
    .requiredOption('--body <text>', 'what it says')
    .action(printing(async (_, options) => (await carrierCommands()).text(options)));
  carrier
    .command('fax')
    .description('deliver an inbound fax')
    .argument('<file>', 'a PDF')
    .requiredOption('--from <number>', 'a number, a name, or Anonymous')
    .requiredOption('--to <number>', 'a business number, such as +12025550100')
    .action(printing(async ([file = ''], options) => (await carrierCommands()).fax(file, options)));

  program
    .command('backup <file>')
    .description('write all data into one archive, while the server runs')
    .option('--replace', 'overwrite the file if it exists')
    .option('--quiet', 'show no progress')
    .action(printing(async ([file = ''], options) => (await backupCommands()).backup(file, options)));
  program
    .command('restore <file>')
    .description('bring a backup into the database and file store that the settings name')
    .option('--replace', 'set aside the data that is there')
    .option('--quiet', 'show no progress')
    .action(printing(async ([file = ''], options) => (await backupCommands()).restore(file, options)));

  program
    .command('key')
    .description('look after SECRET_KEY')
    .command('rotate')
    .description('put the stored secrets under a new key, while every server is stopped')
    .action(printing(async () => (await import('./keyCommands')).rotate()));

  program
    .command('export <file>')
    .description("write one organisation's data in an open form, while the server runs")
    .requiredOption('--org <org-id>', 'the organisation')
    .option('--replace', 'overwrite the file if it exists')
    .option('--quiet', 'show no progress')
    .action(printing(async ([file = ''], options) => (await import('./exportCommand')).exportData(file, options)));

  return program;
}
