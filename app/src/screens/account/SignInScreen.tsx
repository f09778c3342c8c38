import { emailField } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { addressInput, emailInput } from '@/components/account/fieldProps';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { ScreenProps } from '@/config/screens';
import { servingOrigin } from '@/device/servingOrigin';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { useSession } from '@/stores/sessionStore';
import { signIn } from '@/sync/entry';
import { makeStyles } from '@/theme';
import { serverOrigin, shortAddress } from '@/utils/serverAddress';

/** Takes a work email, and on a phone the server's address, then hands off to the server's password page. */
export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { serverUrl, endedBecause } = useSession();
  const knownServer = shortAddress(servingOrigin ?? route.params?.server ?? serverUrl);
  const [askingServer, setAskingServer] = useState(!servingOrigin && (!serverUrl || Boolean(route.params?.server)));
  const server = z
    .string()
    .transform(serverOrigin)
    .pipe(z.string(t('signIn.serverInvalid')));
  const form = useForm({
    resolver: zodResolver(z.object({ server, email: emailField })),
    defaultValues: { server: knownServer, email: '' },
  });
  const { submit, busy, failure } = useSubmit(form, (values) => signIn(values.server, values.email));
  const field = { control: form.control, onSubmitEditing: submit };
  return (
    <FormScroll standalone>
      <Text role="heading" variant="wordmark" centered allowFontScaling={false} style={styles.wordmark}>
        {t('wordmark')}
      </Text>
      <Notice message={endedBecause && t(`signIn.${endedBecause}`)} />
      {askingServer && (
        <FormField
          {...field}
          {...addressInput}
          name="server"
          label={t('signIn.server')}
          hint={t('signIn.serverHint')}
        />
      )}
      <FormField {...field} {...emailInput} name="email" label={t('fields.email')} enterKeyHint="go" />
      <Notice kind="error" message={failure} />
      <Button label={t('signIn.continue')} busy={busy} onPress={submit} />
      {!servingOrigin && !askingServer && (
        <View style={styles.server}>
          <Text variant="small" tone="secondary">
            {knownServer}
          </Text>
          <Button compact variant="link" label={t('signIn.changeServer')} onPress={() => setAskingServer(true)} />
        </View>
      )}
      <Text variant="small" tone="secondary" centered>
        {t('signIn.noAccount')}
      </Text>
    </FormScroll>
  );
}

const useStyles = makeStyles(({ space }) => ({
  wordmark: { marginBottom: space.xl },
  server: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
}));
