import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FormScroll } from '@/components/common/FormScroll';
import { Text } from '@/components/common/Text';
import { makeStyles } from '@/theme';

interface EntryFormProps {
  title: string;
  intro: string;
  children: ReactNode;
}

/** The frame of a screen that a link opens: a title, one sentence, and a form. */
export function EntryForm({ title, intro, children }: EntryFormProps): ReactElement {
  const styles = useStyles();
  return (
    <FormScroll standalone>
      <View style={styles.top}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="secondary">{intro}</Text>
      </View>
      {children}
    </FormScroll>
  );
}

const useStyles = makeStyles(({ space }) => ({ top: { gap: space.sm, marginBottom: space.sm } }));
