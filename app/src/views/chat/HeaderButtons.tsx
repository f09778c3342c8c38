import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { afterModalCloses } from '@/device/modalAnimation';

export interface HeaderButton {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface HeaderButtonsProps {
  /** The conversation's name, in full above the folded buttons. */
  title: string;
  buttons: HeaderButton[];
  /** One button stands for them all, to leave room for the name. */
  folded: boolean;
}

/** The less used buttons of a conversation's header. */
export function HeaderButtons({ title, buttons, folded }: HeaderButtonsProps): ReactElement {
  const { t } = useTranslation('chat');
  const [open, setOpen] = useState(false);
  if (!folded)
    return (
      <>
        {buttons.map((button) => (
          <IconButton key={button.icon} {...button} />
        ))}
      </>
    );
  function choose({ onPress }: HeaderButton): void {
    setOpen(false);
    afterModalCloses(onPress);
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('more')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <View>
          {buttons.map((button) => (
            <SettingRow key={button.icon} {...button} onPress={() => choose(button)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
