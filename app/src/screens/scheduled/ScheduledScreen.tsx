import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import { AboveKeyboard } from '@/device/keyboard';
import { makeStyles } from '@/theme';
import { ScreenTop } from '@/views/shell/ScreenTop';
import { ScheduledView } from '@/views/scheduled/ScheduledView';

export function ScheduledScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  return (
    <Page>
      <AboveKeyboard style={styles.pane}>
        <ScreenTop title={t('titles.Scheduled')} />
        <ScheduledView />
      </AboveKeyboard>
    </Page>
  );
}

const useStyles = makeStyles(() => ({ pane: { flex: 1 } }));
