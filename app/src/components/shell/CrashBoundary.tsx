import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { ErrorState } from '@/components/common/ErrorState';
import { Page } from '@/components/common/Page';

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Shows a way to carry on when drawing a screen throws. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <ErrorState message={t('crashed', { ns: 'shell' })} onRetry={() => this.setState({ crashed: false })} />
      </Page>
    );
  }
}
