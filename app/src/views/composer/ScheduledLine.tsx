import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useToday } from '@/hooks/conversations/useToday';
import { useScheduled } from '@/hooks/scheduled/useScheduled';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { type Place, placeKey } from '@/sync/drafts';
import { makeStyles } from '@/theme';
import { momentName } from '@/utils/timeChoices';

interface ScheduledLineProps {
  place: Place;
}

/** Says that messages are waiting to go to this place, or failed to, and leads to them. */
export function ScheduledLine({ place }: ScheduledLineProps): ReactElement | null {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  const goTo = useGoTo();
  const today = useToday();
  const here = useScheduled().data?.items.filter((item) => placeKey(item) === placeKey(place)) ?? [];
  if (!here[0]) return null;
  const failed = here.filter(({ failure }) => failure).length;
  const tone = failed ? 'danger' : 'secondary';
  return (
    <Touchable role="link" onPress={() => goTo('Scheduled')} style={styles.line}>
      <Icon name={failed ? 'alert-circle-outline' : 'time-outline'} size="sm" tone={tone} />
      <Text variant="caption" tone={tone} style={styles.words}>
        {failed
          ? t('later.failed', { count: failed })
          : t('later.waiting', { count: here.length, time: momentName(here[0].sendAt, today) })}
      </Text>
      <Text variant="caption" weight="medium" tone="accent">
        {t('later.view')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space, radius }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  words: { flexShrink: 1 },
}));
