import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/device/keyboard';
import { modalAnimation } from '@/device/modalAnimation';
import { useLayout } from '@/hooks/shell/useLayout';
import { useReducedMotion } from '@/hooks/shell/useReducedMotion';
import { makeStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** For content that brings its own list: the sheet takes a steady height, with no scrolling or margins of its own. */
  tall?: boolean;
}

/** A bottom sheet on a phone and a centred dialog when wide. It holds the focus; Esc, Back or a tap outside closes it. */
export function Sheet({ visible, title, onClose, children, tall }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : modalAnimation}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.scrim, wide && styles.scrimWide, { paddingTop: top }]}>
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, wide ? styles.dialog : { paddingBottom: bottom }, tall && styles.tall]}
        >
          <View style={styles.top}>
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} tone="secondary" onPress={onClose} />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  scrimWide: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    maxHeight: '92%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.page,
  },
  dialog: { width: size.dialog, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  tall: { height: size.column },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    paddingLeft: space.xl,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
}));
