import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Touchable } from '@/components/common/Touchable';
import { useMe } from '@/hooks/session/useMe';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';

interface MyAvatarButtonProps {
  size: 'md' | 'lg';
}

/** My initials, which lead to Settings. */
export function MyAvatarButton({ size }: MyAvatarButtonProps): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const goTo = useGoTo();
  const name = useMe()?.user.displayName ?? '';
  return (
    <Touchable feedback="fade" aria-label={t('titles.Settings')} onPress={() => goTo('Settings')} style={styles.target}>
      <Avatar name={name} size={size} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, radius }) => ({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
