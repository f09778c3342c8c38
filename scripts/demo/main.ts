// `npm run demo`: a throwaway server with a made-up company on it.
import { launchDemo } from './launch';
import { companyName, leadsOf } from './people';

// The listeners stay, since npm passes on the Ctrl+C that the terminal has already sent.
let interrupted = false;
const interruption = new Promise<void>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      interrupted = true;
      resolve();
    });
  }
});

console.error('Making up a company…');
try {
  const { server, people } = await launchDemo();
  const lines = [
    `The demo of ${companyName} is running at ${server.url}`,
    '',
    'Sign in as one of these made-up people. For a second one, use a private window.',
    ...leadsOf(people).map(({ email, name }) => `  ${email.padEnd(20)}${name}`),
    `Password: ${people.maya.password}`,
    '',
    `Data folder: ${server.settings.DATA_DIR}`,
    'Ctrl+C stops the demo and deletes that folder.',
  ];
  if (!interrupted) console.log(lines.join('\n'));
  await interruption;
  await server.dispose();
} catch (error) {
  if (!interrupted) throw error;
}
