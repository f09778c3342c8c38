import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { TextThreadView } from '@/views/texts/TextThreadView';
import { NewTextScreen } from './NewTextScreen';

/** One thread of texts, at an address of its own. An address that names nobody asks whom to text. */
export function TextThreadScreen({ route }: ScreenProps<'TextThread'>): ReactElement {
  const party: unknown = route.params?.with;
  if (typeof party !== 'string' || !party) return <NewTextScreen />;
  return (
    <Page>
      <TextThreadView key={party} party={party} />
    </Page>
  );
}
