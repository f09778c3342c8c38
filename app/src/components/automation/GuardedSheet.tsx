import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AtStake, CloseGuard } from '@/hooks/automation/useCloseGuard';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

interface GuardedSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before it loses typed text or a secret. The question is inside it, since iOS opens no sheet beside another. */
export function GuardedSheet({ title, onClose, children }: GuardedSheetProps): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'closing' });
  const [atStake, setAtStake] = useState<AtStake>();
  const [asking, setAsking] = useState(false);
  const stay = (): void => setAsking(false);
  function leave(): void {
    stay();
    onClose();
  }
  return (
    <Sheet visible title={title} onClose={() => (atStake ? setAsking(true) : onClose())}>
      <CloseGuard value={setAtStake}>{children}</CloseGuard>
      {asking && atStake && (
        <Sheet visible title={t(`${atStake}.question`)} onClose={stay}>
          <Button variant="danger" label={t(`${atStake}.leave`)} onPress={leave} />
          <Button variant="secondary" label={t(`${atStake}.stay`)} onPress={stay} />
        </Sheet>
      )}
    </Sheet>
  );
}
