import type { TaskStatus } from '@bpc/protocol';
import type { Tone } from '@/theme';
import type { IconName } from '../common/Icon';

export const statusLooks: Record<TaskStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'ellipse-outline', tone: 'secondary' },
  in_progress: { icon: 'contrast-outline', tone: 'accent' },
  done: { icon: 'checkmark-circle', tone: 'good' },
};
