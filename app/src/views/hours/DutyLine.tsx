import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useDutySwitch } from '@/hooks/hours/useDutySwitch';
import { makeStyles } from '@/theme';
import { DutySheet } from './DutySheet';

interface DutyLineProps {
  /** For a container that gives no side margins. */
  inset?: boolean;
}

/** Says whether I am at work and until when. One tap turns that round, and the words lead to a pause. */
export function DutyLine({ inset }: DutyLineProps): ReactElement {
  const { t } = useTranslation('hours');
  const styles = useStyles();
  const duty = useDutySwitch();
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.line, inset && styles.inset, duty?.onDuty === false && styles.off]}>
      {duty && (
        <>
          <Touchable
            aria-label={t('duty.options', { state: duty.state })}
            onPress={() => setOpen(true)}
            style={styles.state}
          >
            <Icon name={duty.onDuty ? 'sunny-outline' : 'moon-outline'} size="sm" tone="secondary" />
            <Text variant="caption" tone={duty.onDuty ? 'secondary' : 'primary'} style={styles.words}>
              {duty.state}
            </Text>
            <Icon name="chevron-down" size="xs" tone="secondary" />
          </Touchable>
          <Button compact variant="link" {...duty.turn} />
          {open && <DutySheet duty={duty} onClose={() => setOpen(false)} />}
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  line: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', borderRadius: radius.md },
  inset: { marginHorizontal: space.md, marginBottom: space.xs },
  off: { backgroundColor: colors.card },
  state: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  words: { flexShrink: 1 },
}));
