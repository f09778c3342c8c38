import type { Presence } from '@bpc/protocol';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { NotePill } from '@/components/hours/NotePill';
import { useComposerMode } from '@/hooks/composer/useComposerMode';
import { useBreakthrough } from '@/hooks/hours/useBreakthrough';
import { useShortName } from '@/hooks/people/useShortName';
import { joinNames } from '@/i18n/direction';
import { changeMode } from '@/stores/composerStore';
import { type Place, placeKey } from '@/sync/drafts';
import { makeStyles } from '@/theme';

interface OffDutyChoicesProps {
  place: Place;
  absent: Presence[];
  /** A sentence on who covers. */
  cover?: string;
  onSendAt: (sendAt: string) => void;
}

/** What becomes of a message to people who are off, and the two other things to do with it: hold it, or mark it urgent. */
export function OffDutyChoices({ place, absent, cover, onSendAt }: OffDutyChoicesProps): ReactElement {
  const { t } = useTranslation('hours', { keyPrefix: 'note' });
  const styles = useStyles();
  const shortName = useShortName();
  const { urgent = false } = useComposerMode(place);
  const { reachableIds, left, reasons } = useBreakthrough(absent.map(({ userId }) => userId));
  const key = placeKey(place);
  const mayMark = reachableIds.length > 0;
  // The mark goes with its switch, so that nothing is ever urgent unseen.
  useEffect(() => (mayMark ? () => changeMode(key, { urgent: undefined }) : undefined), [key, mayMark]);

  const returns = absent.flatMap(({ backAt }) => backAt ?? []).sort();
  const allBackAt = returns[absent.length - 1];
  const outcome = urgent
    ? t('breaksThrough', { names: joinNames(reachableIds.map(shortName)) })
    : t(absent.length === 1 ? 'silent' : 'silentForThem');
  return (
    <>
      <Text variant="small" tone="secondary" numberOfLines={5}>
        {[outcome, cover, ...reasons].filter(Boolean).join(' ')}
      </Text>
      <View style={styles.choices}>
        {allBackAt && <NotePill label={t('later')} onPress={() => onSendAt(allBackAt)} />}
        {mayMark && (
          <NotePill
            label={left ? t('markCounted', { count: left }) : t('mark')}
            checked={urgent}
            onPress={() => changeMode(key, { urgent: !urgent })}
          />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
