import type { Migration } from 'kysely';
import type { Engine, Sql } from '../schema';
import { createPlatformTables } from './0001-platform';
import { createAccountTables } from './0002-accounts';
import { createMessagingTables } from './0003-messaging';
import { createPersonalTables } from './0004-personal';
import { createFileTables } from './0005-files';
import { createSearchTables } from './0006-search';
import { createPushTables } from './0007-push';
import { addProfilesAndNumbers } from './0008-people';
import { addPlanColumns } from './0009-plans';
import { createSignInTables } from './0010-sign-in';
import { createResetTables } from './0012-resets';
import { createRecordingTables } from './0013-recordings';
import { createCallTables } from './0014-calls';
import { createContactTables } from './0015-contacts';
import { createCrmTables } from './0016-crms';
import { createCustomerTables } from './0017-customers';
import { createAutomationTables } from './0019-automation';
import { createHoursTables } from './0020-hours';
import { addAppLockColumn } from './0021-app-lock';
import { createAwayTables } from './0022-away';
import { createMeetingTables } from './0023-meetings';
import { createTextTables } from './0024-texts';
import { createFaxTables } from './0025-fax';
import { createTaskTables } from './0026-tasks';
import { addExtensionColumn } from './0027-extensions';
import { createSecondFactorTables } from './0028-second-factors';
import { stopAutomaticMerges } from './0029-search-merges';
import { addRequiredFactorColumn } from './0030-required-factor';
import { addRestoredColumn } from './0031-restored-calls';
import { addFailedMailColumns } from './0032-failed-mail';
import { createSearchWords } from './0033-search-words';

/** Applied in name order. A released migration never changes: add another. */
const steps: Record<string, (sql: Sql, engine: Engine) => Promise<void>> = {
  '0001-platform': createPlatformTables,
  '0002-accounts': createAccountTables,
  '0003-messaging': createMessagingTables,
  '0004-personal': createPersonalTables,
  '0005-files': createFileTables,
  '0006-search': createSearchTables,
  '0007-push': createPushTables,
  '0008-people': addProfilesAndNumbers,
  '0009-plans': addPlanColumns,
  '0010-sign-in': createSignInTables,
  '0012-resets': createResetTables,
  '0013-recordings': createRecordingTables,
  '0014-calls': createCallTables,
  '0015-contacts': createContactTables,
  '0016-crms': createCrmTables,
  '0017-customers': createCustomerTables,
  '0019-automation': createAutomationTables,
  '0020-hours': createHoursTables,
  '0021-app-lock': addAppLockColumn,
  '0022-away': createAwayTables,
  '0023-meetings': createMeetingTables,
  '0024-texts': createTextTables,
  '0025-fax': createFaxTables,
  '0026-tasks': createTaskTables,
  '0027-extensions': addExtensionColumn,
  '0028-second-factors': createSecondFactorTables,
  '0029-search-merges': stopAutomaticMerges,
  '0030-required-factor': addRequiredFactorColumn,
  '0031-restored-calls': addRestoredColumn,
  '0032-failed-mail': addFailedMailColumns,
  '0033-search-words': createSearchWords,
};

export function migrationsFor(engine: Engine): Record<string, Migration> {
  return Object.fromEntries(
    Object.entries(steps).map(([name, step]) => [name, { up: (sql: Sql) => step(sql, engine) }]),
  );
}
