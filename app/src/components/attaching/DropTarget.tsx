import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { watchDrops } from '@/device/fileDrop';
import { useAttach } from '@/hooks/attaching/useAttach';
import type { Place } from '@/sync/drafts';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { fileLimits } from './fileLimits';

interface DropTargetProps {
  place: Place;
}

/** Attaches what is dropped or pasted in the pane that is its parent, and covers that pane during a drag. */
export function DropTarget({ place }: DropTargetProps): ReactElement {
  const { t } = useTranslation('attaching');
  const styles = useStyles();
  const view = useRef<View>(null);
  const [hovering, setHovering] = useState(false);
  const attach = useEffectEvent(useAttach(place));
  useEffect(() => watchDrops(view.current, { onHover: setHovering, onFiles: (files) => attach(files) }), []);
  return (
    <View ref={view} style={[styles.target, !hovering && styles.hidden]}>
      {hovering && (
        <>
          <Icon name="cloud-upload-outline" size="xl" tone="accent" />
          <Text variant="strong">{t('drop')}</Text>
          <Text variant="small" tone="secondary">
            {t('dropLimits', fileLimits)}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  target: {
    position: 'absolute',
    inset: space.sm,
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.lg,
    borderWidth: line.thick,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  hidden: { display: 'none' },
}));
