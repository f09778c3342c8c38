import type { ReactElement } from 'react';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';

interface ListHeadingProps {
  title: string;
}

/** A small heading between a list's rows, in line with their avatars. */
export function ListHeading({ title }: ListHeadingProps): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="section" tone="secondary" style={useStyles().heading}>
      {title}
    </Text>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { marginHorizontal: space.sm + space.md, marginTop: space.lg, marginBottom: space.xs },
}));
