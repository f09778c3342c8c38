import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/common/Touchable';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { useMe } from '@/hooks/session/useMe';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';

interface MyAvatarButtonProps {
  size: 'md' | 'lg';
}

/** My avatar and presence, which lead to Settings. */
export function MyAvatarButton({ size }: MyAvatarButtonProps): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const goTo = useGoTo();
  const myId = useMyId();
  const name = useMe()?.user.displayName ?? '';
  return (
    <Touchable feedback="fade" aria-label={t('titles.Settings')} onPress={() => goTo('Settings')} style={styles.target}>
      <PersonAvatar userId={myId} name={name} size={size} />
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
