import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { shortcutGroups } from '@/config/shortcuts';
import { modifierNames } from '@/device/keys';
import { makeStyles } from '@/theme';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const keyNames: Record<string, string | undefined> = { ...modifierNames };

/** Every keyboard shortcut, with the modifiers named as this keyboard names them. */
export function ShortcutList(): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'help' });
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.groups}>
      {shortcutGroups.map(({ group, shortcuts }) => (
        <Section key={group} title={t(`groups.${group}`)}>
          {shortcuts.map(([action, ...keys]) => (
            <View key={action} style={styles.row}>
              <Text variant="small" style={styles.action}>
                {t(`actions.${action}`)}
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
