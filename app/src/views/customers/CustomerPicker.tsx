import { limits, type NewLink, routes } from '@bpc/protocol';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { SettingRow } from '@/components/common/SettingRow';
import { SearchedList } from '@/components/customers/SearchedList';
import { useAttempt } from '@/hooks/calls/useAttempt';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useRequest } from '@/hooks/session/useRequest';

interface CustomerPickerProps {
  conversationId: string;
  onLinked: () => void;
}

/** Finds a contact or a company, and links it to a room. */
export function CustomerPicker({ conversationId, onLinked }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation('customers', { keyPrefix: 'room' });
  const [query, setQuery] = useState('');
  const q = query.slice(0, limits.contactTextLength);
  const { data, error, refetch } = useRequest(routes.listContacts, { query: { q } }, { gcTime: 0 });
  const { link } = useCustomerActions();
  const { failure, attempt } = useAttempt();
  const pick = (chosen: NewLink): void => void attempt(link(conversationId, chosen)).then((done) => done && onLinked());
  return (
    <SearchedList label={t('search')} query={query} onQuery={setQuery} failure={failure}>
      {!data &&
        (error ? <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} /> : <LoadingState />)}
      {data?.items.length === 0 && <EmptyState icon="person-outline" message={t('noMatch')} />}
      {data?.items.map(({ id: contactId, name, title, company }, index, contacts) => (
        <Fragment key={contactId}>
          <SettingRow
            icon="person-outline"
            label={name}
            detail={[title, company].filter(Boolean).join(' · ')}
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
