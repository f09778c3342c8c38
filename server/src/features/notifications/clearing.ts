import type { Transaction } from '../../platform/database/database';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { Messaging, ReadStep } from '../messaging';
import type { Badges } from './badges';
import { deleteShownAlerts, findShownAlerts, findTargets } from './store';
import type { ShownAlertRow } from './tables';
import type { Targets } from './targets';

type Cleared = Pick<ShownAlertRow, 'userId' | 'tag'>;

function covers(step: ReadStep, alert: ShownAlertRow): boolean {
  if (step.userId !== alert.userId || step.conversationId !== alert.conversationId || step.toSeq < alert.seq)
    return false;
  return step.everything || alert.tag === (step.threadId ?? step.conversationId);
}

/** Takes an alert off a person's phones once they have read it elsewhere. Phones may drop such a push, so it is tried once. */
export class Clearing {
  private readonly job: JobKind<Cleared>;

  constructor(
    private readonly platform: Platform,
    messaging: Messaging,
    private readonly targets: Targets,
    private readonly badges: Badges,
  ) {
    this.job = platform.jobs.define('push-clear', (cleared: Cleared) => this.send(cleared));
    messaging.signals.read.listen((tx, steps) => this.follow(tx, steps));
  }

  /** For a notice that has been seen or no longer holds. Does nothing for one that no phone was sent. */
  async withdraw(tx: Transaction, userId: string, tags: string[]): Promise<void> {
    const shown = await findShownAlerts(tx, [userId]);
    await this.clear(
      tx,
      shown.filter(({ tag }) => tags.includes(tag)),
    );
  }

  private async follow(tx: Transaction, steps: ReadStep[]): Promise<void> {
    const shown = await findShownAlerts(
      tx,
      steps.map(({ userId }) => userId),
    );
    await this.clear(
      tx,
      shown.filter((alert) => steps.some((step) => covers(step, alert))),
    );
  }

  private async clear(tx: Transaction, alerts: Cleared[]): Promise<void> {
    if (alerts.length === 0) return;
    await deleteShownAlerts(
      tx,
      alerts.map(({ userId, tag }) => [userId, tag]),
    );
    for (const { userId, tag } of alerts) await this.job.schedule(tx, { userId, tag });
  }

  private async send({ userId, tag }: Cleared): Promise<void> {
    const phones = (await findTargets(this.platform.database, 'userId', [userId])).filter(
      ({ service }) => service !== 'web',
    );
    const badge = await this.badges.ofOne(userId);
    await Promise.all(phones.map((phone) => this.targets.send(phone, { type: 'clear', tag, badge })));
  }
}
