import { config } from 'zod';

// Otherwise zod tries `eval` as each schema is declared, which the page's security policy reports as a violation.
config({ jitless: true });
