import type { Config } from '../platform/config';
import type { Log } from '../platform/log';
import { postgresTarget } from './postgresTarget';
import { sqliteTarget } from './sqliteTarget';
import type { Target } from './target';

export const targetOf = ({ databaseUrl, dataDir }: Config, log: Log): Target =>
  databaseUrl ? postgresTarget(databaseUrl, log) : sqliteTarget(dataDir, log);
