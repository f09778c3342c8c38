import { type Contact, dialString } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { Avatar } from '@/components/common/Avatar';
import { FormScroll } from '@/components/common/FormScroll';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { DetailHeading } from '@/components/contacts/DetailHeading';
import { TextButton } from '@/components/texts/TextButton';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { useDeleteContact } from '@/hooks/contacts/useDeleteContact';
import { useNumberText } from '@/hooks/contacts/useNumberText';
import { joinFacts } from '@/i18n/direction';
import { ContactRooms } from '../customers/ContactRooms';

interface ContactViewProps {
  contact: Contact;
}

const open = (url: string): void => void Linking.openURL(url).catch(notifyFailure);

/** All that is known of a contact. One tap on a number calls it. */
export function ContactView({ contact }: ContactViewProps): ReactElement {
  const { t } = useTranslation('contacts', { keyPrefix: 'contact' });

  const placeCall = usePlaceCall();
  const numberText = useNumberText();
  const deleteContact = useDeleteContact(contact);
  const { name, title, company, email, url, numbers, sourceName } = contact;
  const about = joinFacts([title, company !== name && company]);
  return (
    <FormScroll>
      <DetailHeading picture={<Avatar size="xl" name={name} />} name={name} position={about} />
      <View>
        {numbers.length === 0 && <SettingRow icon="call-outline" label={t('noNumbers')} />}
        {numbers.map((entry) => (
          <SettingRow
            key={numberText(entry)}
            icon="call-outline"
            aria-label={t('call', { name, number: numberText(entry) })}
            label={numberText(entry)}
            detail={entry.label ?? t('phone')}
            onPress={() => placeCall(dialString(entry), name)}
            beside={<TextButton number={entry.number} label={t('text', { name, number: numberText(entry) })} />}
          />
        ))}
        {email && (
          <SettingRow
            icon="mail-outline"
            label={email}
            detail={t('email')}
            onPress={() => open(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
          />
        )}
        {url && <SettingRow role="link" icon="open-outline" label={t('openInCrm')} onPress={() => open(url)} />}
      </View>
      <ContactRooms contact={contact} />
      {sourceName ? (
        <Text centered variant="small" tone="secondary">
          {t('keptIn', { source: sourceName })}
        </Text>
      ) : (
        <SettingRow danger icon="trash-outline" label={t('delete')} onPress={deleteContact} />
      )}
    </FormScroll>
  );
}
