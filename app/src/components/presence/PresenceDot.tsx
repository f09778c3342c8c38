import type { Presence } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, type Theme, useTheme } from '@/theme';

interface PresenceDotProps {
  presence: Presence['presence'];
  size: keyof Theme['size']['presenceDot'];
}

/** Told apart by shape as well as colour: solid when available, barred when busy, hollow when offline, a moon when off duty. */
export function PresenceDot({ presence, size }: PresenceDotProps): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const side = useTheme().size.presenceDot[size];
  const look = presence === 'in_call' ? 'busy' : presence;
  return (
    <View role="img" aria-label={t(`presence.${presence}`)} style={[styles.rim, { width: side, height: side }]}>
      <View style={[styles.dot, styles[look]]}>
        {look === 'busy' && <View style={styles.bar} />}
        {look === 'off_duty' && <View style={styles.shadow} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, line }) => ({
  rim: { padding: line.thick, borderRadius: radius.round, backgroundColor: colors.page },
  dot: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  available: { backgroundColor: colors.goodText },
  busy: { backgroundColor: colors.dangerText },
  offline: { borderWidth: line.thick, borderColor: colors.fieldBorder },
  off_duty: { overflow: 'hidden', backgroundColor: colors.secondaryText },
  shadow: {
    width: '80%',
    height: '80%',
    left: '25%',
    bottom: '25%',
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  bar: { width: '60%', height: line.thick, backgroundColor: colors.page },
}));
