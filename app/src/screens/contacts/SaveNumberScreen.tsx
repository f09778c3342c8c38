import { formatNumber } from '@bpc/protocol/numbers';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import type { CallsParams, ScreenProps } from '@/config/screens';
import { ContactListView } from '@/views/contacts/ContactListView';
import { ScreenTop } from '@/views/shell/ScreenTop';

/** Chooses where a caller's number goes: to a new contact, or to one that exists. */
export function SaveNumberScreen({ route: { params } }: ScreenProps<'SaveNumber'>): ReactElement {
  const { t } = useTranslation(['contacts', 'shell']);
  const navigation = useNavigation();
  const { number } = params;
  const giveWayTo = <Name extends 'NewContact' | 'EditContact'>(name: Name, next: CallsParams[Name]): void =>
    navigation.dispatch(StackActions.replace(name, next));
  return (
    <Page>
      <ScreenTop title={t('shell:titles.SaveNumber')} subtitle={formatNumber(number)} />
      <ContactListView source="work" onPick={({ id }) => giveWayTo('EditContact', { contactId: id, number })}>
        <Button icon="person-add-outline" label={t('saving.create')} onPress={() => giveWayTo('NewContact', params)} />
        <Section title={t('saving.existing')}>{null}</Section>
      </ContactListView>
    </Page>
  );
}
