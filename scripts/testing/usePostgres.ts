import { inject } from 'vitest';

// Set in this project's workers only. Set in the global set-up, it would reach every other project too.
process.env.TEST_POSTGRES_URL = inject('postgresUrl');
