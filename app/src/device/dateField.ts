import type { CSSProperties } from 'react';
import { makeStyles, useTheme } from '@/theme';

/** How the button that opens Android's picker looks. */
export const usePickerButtonStyles = makeStyles(({ colors, typography, size, space, radius, line }) => ({
  field: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderWidth: line.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radius.sm,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { ...typography.body, color: colors.text },
}));

/** How a browser's field for a date or a time looks. */
export function useDateFieldStyle(): CSSProperties {
  const { colors, typography, size, space, radius, line, scheme } = useTheme();
  return {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    boxSizing: 'border-box',
    width: '100%',
    minHeight: size.control,
    paddingInline: space.sm,
    border: `${line.thin}px solid ${colors.fieldBorder}`,
    borderRadius: radius.sm,
    outlineColor: colors.accentText,
    color: colors.text,
    colorScheme: scheme,
    background: colors.page,
  };
}
