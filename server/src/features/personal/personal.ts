import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Hours } from '../hours';
import type { Messaging } from '../messaging';
import { Activity } from './activity/activity';
import { clearUpAfterLeavers } from './departures';
import { Drafts } from './drafts/drafts';
import { Saved } from './saved/saved';
import { Scheduler } from './scheduled/scheduler';

/** What a person keeps beside their conversations, which nobody else sees. */
export interface Personal {
  drafts: Drafts;
  scheduler: Scheduler;
  saved: Saved;
  activity: Activity;
}

export function createPersonal(platform: Platform, accounts: Accounts, messaging: Messaging, hours: Hours): Personal {
  const saved = new Saved(platform, messaging);
  const scheduler = new Scheduler(platform, accounts, messaging, hours);
  clearUpAfterLeavers(accounts, scheduler);
  return {
    saved,
    drafts: new Drafts(platform),
    scheduler,
    activity: new Activity(platform, messaging, saved),
  };
}
