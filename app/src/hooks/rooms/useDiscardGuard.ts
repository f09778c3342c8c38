import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, type Question } from '@/stores/confirmStore';

/** Asks before the screen closes on a form that has not been saved. */
export function useDiscardGuard(unsaved: boolean, question?: Partial<Question>): void {
  const { t } = useTranslation('conversations');
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: t('room.discardTitle'),
      confirmLabel: t('room.discard'),
      destructive: true,
      ...question,
    }).then((agreed) => agreed && navigation.dispatch(data.action));
  });
}
