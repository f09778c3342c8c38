import type { NewLink } from '@bpc/protocol';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/common/SettingRow';
import { SearchedList } from '@/components/customers/SearchedList';
import { useAttempt } from '@/hooks/calls/useAttempt';
import { useFoundContacts } from '@/hooks/contacts/useFoundContacts';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { joinFacts } from '@/i18n/direction';
import { ListPlaceholder } from '../shell/ListPlaceholder';

interface CustomerPickerProps {
  conversationId: string;
  onLinked: () => void;
}

/** Finds a contact or a company, and links it to a room. */
export function CustomerPicker({ conversationId, onLinked }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation('customers', { keyPrefix: 'room' });
  const [query, setQuery] = useState('');
  const { request } = useFoundContacts(query);
  const { link } = useCustomerActions();
  const { failure, attempt } = useAttempt();
  const pick = (chosen: NewLink): void => void attempt(link(conversationId, chosen)).then((done) => done && onLinked());
  return (
    <SearchedList label={t('search')} query={query} onQuery={setQuery} failure={failure}>
      {!request.data?.length && <ListPlaceholder request={request} icon="person-outline" message={t('noMatch')} />}
      {request.data?.map(({ id: contactId, name, title, company }, index, contacts) => (
        <Fragment key={contactId}>
          <SettingRow
            icon="person-outline"
            label={name}
            detail={joinFacts([title, company])}
            onPress={() => pick({ contactId, scope: 'contact' })}
          />
          {company && contacts.findIndex((other) => other.company === company) === index ? (
            <SettingRow
              icon="business-outline"
              label={company}
              detail={t('company')}
              onPress={() => pick({ contactId, scope: 'company' })}
            />
          ) : null}
        </Fragment>
      ))}
    </SearchedList>
  );
}
