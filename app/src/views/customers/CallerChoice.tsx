import type { CallerCard } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { RadioChoices } from '@/components/common/RadioChoices';
import { FactRow } from '@/components/customers/FactRow';
import { useAttempt } from '@/hooks/calls/useAttempt';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';

interface CallerChoiceProps {
  callId: string;
  card: CallerCard;
}

/** Says which of several people with one number this call is with. */
export function CallerChoice({ callId, card: { matches, contactId } }: CallerChoiceProps): ReactElement {
  const { t } = useTranslation('customers', { keyPrefix: 'caller' });
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { chooseCaller } = useCustomerActions();
  const { failure, attempt } = useAttempt();
  const options = matches.map(({ id, name, title, company, sourceName }) => ({
    value: id,
    label: name,
    detail: joinFacts([title, company, sourceName]),
  }));
  const choose = (id: string): void => void attempt(chooseCaller(callId, id)).then((done) => setOpen(!done));
  return (
    <>
      <FactRow
        icon="help-circle-outline"
        text={t(contactId ? 'change' : 'choose')}
        detail={t('several', { count: matches.length })}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.choices}>
          <RadioChoices label={t('choose')} options={options} value={contactId ?? ''} onChange={choose} />
          <Notice kind="error" message={failure} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ choices: { paddingHorizontal: space.sm } }));
