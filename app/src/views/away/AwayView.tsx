import { awaySections } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FormFoot } from '@/components/common/FormFoot';
import { LoadingState } from '@/components/common/LoadingState';
import { Text } from '@/components/common/Text';
import { ListHeading } from '@/components/conversations/ListHeading';
import { useAway } from '@/hooks/away/useAway';
import { useDismissAway } from '@/hooks/away/useDismissAway';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';
import { Unanswered } from '../shell/Unanswered';
import { AwayRow } from './AwayRow';

/** What needs me, what my cover handled and which rooms moved, with one action that clears it all. */
export function AwayView(): ReactElement {
  const { t } = useTranslation('away');
  const styles = useStyles();
  const goTo = useGoTo();
  const { request, items } = useAway();
  const dismissal = useDismissAway();
  const { data, error, isFetching } = request;
  const leave = (): void => goTo('ConversationList');

  // A tapped notification is newer than the copy on this device.
  if (items.length === 0 && isFetching) return <LoadingState />;
  if (!data || (items.length === 0 && error)) return <Unanswered request={request} />;
  const { absence, more } = data;
  if (!absence || items.length === 0) {
    const action = { label: t('leave'), onPress: leave };
    return <EmptyState icon="checkmark-done-outline" message={t('empty')} detail={t('emptyDetail')} action={action} />;
  }
  const sections = awaySections
    .map((key) => ({ key, data: items.filter(({ section }) => section === key) }))
    .filter((section) => section.data.length > 0);
  return (
    <>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={30}
        contentContainerStyle={styles.column}
        renderSectionHeader={({ section }) => <ListHeading title={t(`sections.${section.key}`)} />}
        renderItem={({ item }) => <AwayRow item={item} />}
        ListFooterComponent={
          more ? (
            <Text variant="small" tone="secondary" style={styles.more}>
              {t('more')}
            </Text>
          ) : null
        }
      />
      <FormFoot width="form">
        <Text variant="caption" tone="secondary" centered>
          {t('doneHint')}
        </Text>
        <Button
          label={t('done')}
          busy={dismissal.isPending}
          onPress={() => void dismissal.mutateAsync(absence).then(leave, () => {})}
        />
      </FormFoot>
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingBottom: space.lg },
  more: { marginHorizontal: space.sm + space.md, marginTop: space.lg },
}));
