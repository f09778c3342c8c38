import type { User } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { usePhotoChange } from '@/hooks/settings/usePhotoChange';
import { makeStyles } from '@/theme';

interface PhotoControlsProps {
  user: User;
}

/** My photo as colleagues see it. A change is saved at once. */
export function PhotoControls({ user: { id, displayName, photoId } }: PhotoControlsProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const styles = useStyles();
  const { choose, remove, busy, failure } = usePhotoChange();
  return (
    <>
      <View style={styles.row}>
        <Avatar userId={id} name={displayName} size="xl" />
        <View style={styles.buttons}>
          <Button
            compact
            variant="secondary"
            label={t(photoId ? 'changePhoto' : 'addPhoto')}
            busy={busy}
            onPress={choose}
          />
          {photoId && <Button compact variant="link" label={t('removePhoto')} disabled={busy} onPress={remove} />}
        </View>
      </View>
      <Notice kind="error" message={failure} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
