import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { FaxRow } from '@/components/fax/FaxRow';
import { SimulatedNote } from '@/components/lines/SimulatedNote';
import { useToday } from '@/hooks/conversations/useToday';
import { useFaxPages } from '@/hooks/fax/useFaxPages';
import { useCanSend } from '@/hooks/lines/useCanSend';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useFaxBox } from '@/stores/faxBoxStore';
import { makeStyles } from '@/theme';
import { PagedList } from '../shell/PagedList';

interface FaxListViewProps {
  selectedId?: string;
}

/** My inbox and outbox. Both are fetched, so that both can be read offline. */
export function FaxListView({ selectedId }: FaxListViewProps): ReactElement {
  const { t } = useTranslation('fax');
  const styles = useStyles();
  const goTo = useGoTo();
  const today = useToday();
  const canSend = useCanSend('fax');
  const { box: shown } = useFaxBox();
  const request = { inbox: useFaxPages('inbox'), outbox: useFaxPages('outbox') }[shown];

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.boxes}>
          {(['inbox', 'outbox'] as const).map((box) => (
            <Chip
              key={box}
              label={t(`boxes.${box}`)}
              selected={box === shown}
              onPress={() => useFaxBox.setState({ box })}
            />
          ))}
        </View>
        {canSend && <Button compact variant="inverse" icon="add" label={t('send')} onPress={() => goTo('SendFax')} />}
      </View>
      <PagedList
        key={shown}
        request={request}
        renderItem={({ item: fax }) => (
          <FaxRow {...{ fax, today }} current={fax.id === selectedId} onOpen={() => goTo('Fax', { faxId: fax.id })} />
        )}
        ListHeaderComponent={request.data?.some(({ simulated }) => simulated) ? <SimulatedNote /> : null}
        moreLabel={t('older')}
        empty={{ icon: 'print-outline', message: t(`empty.${shown}`), detail: t(`emptyDetail.${shown}`) }}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  boxes: { flexDirection: 'row', gap: space.sm },
}));
