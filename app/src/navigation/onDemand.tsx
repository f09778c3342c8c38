import { type ComponentType, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { fetchParts, type Parts, useParts } from './partsStore';
import { WaitingPage } from './WaitingPage';

/** Stands for one of `onDemandParts`. Until its code is here, `Frame` holds a spinner or a way to try again. */
export function onDemand<Name extends keyof Parts>(
  name: Name,
  Frame: ComponentType<{ children: ReactNode }> = WaitingPage,
): Parts[Name] {
  function OnDemand(props: object): ReactElement {
    const { t } = useTranslation('shell');
    const Part = useParts(({ parts }) => parts?.[name]) as ComponentType | undefined;
    const failed = useParts((state) => state.failed);
    useEffect(() => fetchParts(), []);
    if (Part) return <Part {...props} />;
    return <Frame>{failed ? <ErrorState message={t('notFetched')} onRetry={fetchParts} /> : <LoadingState />}</Frame>;
  }
  return OnDemand as Parts[Name];
}
