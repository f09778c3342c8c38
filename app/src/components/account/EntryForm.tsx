import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FormScroll } from '@/components/common/FormScroll';
import { Text } from '@/components/common/Text';
import { CredentialsForm } from '@/device/CredentialsForm';
import { makeStyles } from '@/theme';

interface EntryFormProps {
  title: string;
  intro: string;
  /** Whose password is chosen here, where no field says so. */
  email?: string;
  children: ReactNode;
}

/** The frame of a screen that a link opens: a title, one sentence, and a form. */
export function EntryForm({ title, intro, email, children }: EntryFormProps): ReactElement {
  const styles = useStyles();
  return (
    <FormScroll standalone>
      <View style={styles.top}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="secondary">{intro}</Text>
      </View>
      <CredentialsForm email={email}>{children}</CredentialsForm>
    </FormScroll>
  );
}

const useStyles = makeStyles(({ space }) => ({ top: { gap: space.sm, marginBottom: space.sm } }));
