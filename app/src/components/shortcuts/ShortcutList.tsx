import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { modifierNames } from '@/device/keys';
import { useShortcutGroups } from '@/hooks/shortcuts/useShortcutGroups';
import { makeStyles } from '@/theme';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const keyNames: Record<string, string | undefined> = { Mod: modifierNames?.command, Alt: modifierNames?.alt };

/** Every keyboard shortcut, with the modifiers named as this keyboard names them. */
export function ShortcutList(): ReactElement {
  const groups = useShortcutGroups();
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.groups}>
      {groups.map(({ title, shortcuts }) => (
        <Section key={title} title={title}>
          {shortcuts.map(({ label, keys }) => (
            <View key={label} style={styles.row}>
              <Text variant="small" style={styles.action}>
                {label}
              </Text>
              {keys.map((key) => (
                <Text key={key} variant="caption" centered style={styles.key}>
                  {keyNames[key] ?? key}
                </Text>
              ))}
            </View>
          ))}
        </Section>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  groups: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
  row: { minHeight: size.compact, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  action: { flex: 1 },
  key: {
    minWidth: space.xl,
    paddingHorizontal: space.xs + space.xxs,
    paddingVertical: space.xxs,
    borderWidth: line.thin,
    borderColor: colors.border,
    borderRadius: radius.xs,
    backgroundColor: colors.card,
  },
}));
