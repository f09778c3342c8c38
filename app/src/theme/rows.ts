import type { ViewStyle } from 'react-native';
import { space } from './spacing';
import { largeText } from './typography';

/** With large text, a worded button goes under a row's own words, which it would squeeze into broken ones. */
export const wrappingRow = largeText
  ? ({ flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, columnGap: space.sm } as const)
  : {};

/** The part of a `wrappingRow` that fills it, and keeps this share of its width. */
export const keepingShare = (share: `${number}%`): ViewStyle =>
  largeText ? { flexGrow: 1, flexBasis: share } : { flex: 1 };
