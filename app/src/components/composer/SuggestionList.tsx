import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keepsFocus, listboxProps } from '@/device/typing';
import type { Picker } from '@/hooks/composer/usePicker';
import { makeStyles } from '@/theme';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const names = { '@': 'people', '#': 'rooms', ':': 'emoji', '/': 'commands' } as const;

interface SuggestionListProps {
  picker: Picker;
}

/** An open picker's choices. The focus stays in the input, whose keys steer them. */
export function SuggestionList({ picker: { id, sign, suggestions, active, pick } }: SuggestionListProps): ReactElement {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  return (
    <View id={id} aria-label={t(`suggestions.${names[sign]}`)} style={styles.list} {...listboxProps} {...keepsFocus}>
      {suggestions.map((suggestion, index) => {
        const { key, title, detail, picture } = suggestion;
        return (
          <Touchable
            key={key}
            id={`${id}-${index}`}
            role="option"
            tabIndex={-1}
            aria-selected={index === active}
            onPress={() => pick(suggestion)}
            style={[styles.option, index === active && styles.active]}
          >
            {typeof picture === 'string' && (
              <Avatar userId={picture === 'person' ? key : undefined} name={title} kind={picture} size="sm" />
            )}
            {typeof picture === 'object' && <Text variant="heading">{picture.emoji}</Text>}
            <Text variant="label" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text variant="small" tone="secondary" numberOfLines={1} style={styles.detail}>
              {detail}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  list: {
    padding: space.xs,
    marginBottom: space.xs,
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
  active: { backgroundColor: colors.selected },
  title: { flexShrink: 1 },
  detail: { flex: 1 },
}));
