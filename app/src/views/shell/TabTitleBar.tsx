import type { ReactElement, ReactNode } from 'react';
import { TitleBar } from '@/components/common/TitleBar';
import { useLayout } from '@/hooks/shell/useLayout';
import { DutyLine } from '../hours/DutyLine';
import { MyAvatarButton } from './MyAvatarButton';
import { OverdueBanner } from './OverdueBanner';

interface TabTitleBarProps {
  title: string;
  actions?: ReactNode;
}

/** The top of a tab. A phone has no rail, so there it also holds the way to Settings. */
export function TabTitleBar({ title, actions }: TabTitleBarProps): ReactElement {
  const { wide } = useLayout();
  return (
    <>
      <TitleBar
        title={title}
        actions={
          <>
            {actions}
            {!wide && <MyAvatarButton size="md" />}
          </>
        }
      />
      <DutyLine inset />
      <OverdueBanner />
    </>
  );
}
