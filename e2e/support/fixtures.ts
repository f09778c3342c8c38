import { test as base, expect } from '@playwright/test';
import { Browsers } from './browsers';
import { type ServerOptions, ServerProcess } from '../../scripts/serverProcess';
import { Team } from './team';

interface TestFixtures {
  browsers: Browsers;
  /** Makes another organisation, on the shared server unless one is given. */
  newTeam: (server?: ServerProcess) => Team;
  team: Team;
  person: Team['person'];
  colleague: Team['colleague'];
  /** Starts a server for this test alone. It has no organisation yet. */
  privateServer: (options?: ServerOptions) => Promise<ServerProcess>;
}

export const test = base.extend<TestFixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      // All of a worker's tests come from one address, and would share its limits.
      const server = await ServerProcess.launch({ settings: { RATE_LIMITS: 'off' } });
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  browsers: async ({ browser }, use) => {
    const browsers = new Browsers(browser);
    await use(browsers);
    await browsers.close();
    expect(browsers.faults, 'page errors and policy violations').toEqual([]);
  },
  context: async ({ context, browsers }, use) => {
    await browsers.watch(context);
    await use(context);
  },
  newTeam: async ({ server, browsers }, use) => {
    const teams: Team[] = [];
    await use((host = server) => {
      const team = new Team(host, browsers);
      teams.push(team);
      return team;
    });
    await Promise.all(teams.map((team) => team.dispose()));
  },
  team: ({ newTeam }, use) => use(newTeam()),
  person: ({ team }, use) => use((name, options) => team.person(name, options)),
  colleague: ({ team }, use) => use((name, options) => team.colleague(name, options)),
  privateServer: async ({}, use) => {
    const servers: ServerProcess[] = [];
    await use(async (options) => {
      const server = await ServerProcess.launch(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.dispose()));
  },
});
