import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme';
import { Icon } from '../common/Icon';

interface DownloadMarkProps {
  busy: boolean;
}

/** The download icon, which spins while a file is on its way. */
export function DownloadMark({ busy }: DownloadMarkProps): ReactElement {
  const { colors } = useTheme();
  return busy ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon name="download-outline" />;
}
