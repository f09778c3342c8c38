import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirmStore } from '@/stores/confirmStore';
import { makeStyles } from '@/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Draws the question that `confirm()` asks. Mounted once, at the root. */
export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question, answer } = useConfirmStore();
  if (!question || !answer) return null;
  return (
    <Sheet visible title={question.title} onClose={() => answer(false)}>
      {question.message ? <Text tone="secondary">{question.message}</Text> : null}
      <View style={styles.buttons}>
        <Button
          label={question.confirmLabel}
          variant={question.destructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button label={t('cancel')} variant="secondary" onPress={() => answer(false)} />
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({ buttons: { gap: space.sm } }));
