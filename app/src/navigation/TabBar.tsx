import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TabButton } from '@/components/shell/TabButton';
import { type BarTab, firstScreenOf, isFirstScreen, tabIcons } from '@/config/screens';
import { useTabBadges } from '@/hooks/session/useTabBadges';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useLayout } from '@/hooks/shell/useLayout';
import { makeStyles } from '@/theme';
import { MyAvatarButton } from '@/views/shell/MyAvatarButton';

/** A bar at the bottom of a phone's top-level screens, and a rail at the left when wide. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { wide } = useLayout();
  const goTo = useGoTo();
  const badges = useTabBadges();
  const current = state.routes[state.index];
  const inner = current && getFocusedRouteNameFromRoute(current);
  if (!wide && (current?.name === 'Account' || (inner && !isFirstScreen(inner)))) return null;

  function open(tab: BarTab): void {
    if (tab !== current?.name) navigation.navigate(tab);
    else goTo(firstScreenOf[tab]);
  }

  const tabs = (
    <View role="tablist" style={wide ? styles.column : styles.row}>
      {(Object.keys(tabIcons) as BarTab[]).map((tab) => (
        <TabButton
          key={tab}
          label={t(`titles.${tab}`)}
          icon={tabIcons[tab]}
          count={badges[tab] ?? 0}
          selected={tab === current?.name}
          stretch={!wide}
          onPress={() => open(tab)}
        />
      ))}
    </View>
  );
  const clearance = { paddingBottom: insets.bottom, paddingLeft: insets.left };
  return (
    <View
      role="navigation"
      aria-label={t('sections')}
      style={[clearance, wide ? [styles.rail, { paddingTop: insets.top }] : styles.bar]}
    >
      {wide ? (
        <ScrollView contentContainerStyle={styles.railContent}>
          {tabs}
          <MyAvatarButton size="lg" />
        </ScrollView>
      ) : (
        tabs
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, line }) => ({
  bar: { backgroundColor: colors.bar, borderTopWidth: line.thin, borderColor: colors.border },
  row: { flexDirection: 'row', padding: space.xs },
  rail: { backgroundColor: colors.bar, borderRightWidth: line.thin, borderColor: colors.border },
  railContent: {
    flexGrow: 1,
    width: size.rail,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
  column: { alignSelf: 'stretch', gap: space.sm },
}));
