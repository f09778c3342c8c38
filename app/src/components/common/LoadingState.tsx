import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '@/theme';

/** A centred spinner where content is on its way. */
export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors.secondaryText} style={useStyles().area} />;
}

const useStyles = makeStyles(({ space }) => ({ area: { flexGrow: 1, padding: space.xl } }));
