import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WallInput, type WallInputProps } from '@/device/WallInput';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';

interface DayFieldProps extends Omit<WallInputProps, 'kind'> {
  error?: string;
}

/** A labelled calendar day, with its error under it. */
export function DayField({ error, ...input }: DayFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{input.label}</Text>
      <WallInput kind="date" {...input} />
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ field: { gap: space.xs } }));
