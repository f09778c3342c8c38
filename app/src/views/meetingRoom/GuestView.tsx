import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { isRefusedAs } from '@/api/failure';
import { EntryForm } from '@/components/account/EntryForm';
import { Notice } from '@/components/common/Notice';
import { amendPass, readPass } from '@/sync/meetings/guestPass';
import type { Ending } from '@/sync/meetings/visit';
import { MicrophoneProblemView } from '../calls/MicrophoneProblemView';
import { GuestNameForm } from './GuestNameForm';
import { GuestVisit } from './GuestVisit';

export interface GuestViewProps {
  serverUrl: string;
  code: string;
  title: string;
  when: string;
  /** The meeting may have been ended or cancelled. */
  onOver: () => void;
}

/** A guest's way through a meeting that is not over: a name, the visit, and why it ended. */
export function GuestView({ serverUrl, code, title, when, onOver }: GuestViewProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const [pass] = useState(() => readPass(code));
  const [isInside, setInside] = useState(pass.isInside);
  const [ending, setEnding] = useState<Ending | undefined>(pass.sentAway && { reason: pass.sentAway });

  function ask(name: string): void {
    const before = readPass(code);
    // A ticket carries its name, so a new name waits in the lobby again.
    amendPass(code, { name, isInside: true, ticket: name === before.name ? before.ticket : undefined });
    setInside(true);
  }

  function conclude(how: Ending): void {
    const { reason } = how;
    const sentAway = reason === 'refused' || reason === 'removed' ? reason : undefined;
    amendPass(code, { sentAway, isInside: reason === 'closed' });
    if (reason === 'failure' && isRefusedAs(how.error, 'unauthenticated')) amendPass(code, { ticket: undefined });
    if (reason === 'ended' || reason === 'failure') onOver();
    setEnding(how);
    setInside(false);
  }

  if (isInside) return <GuestVisit serverUrl={serverUrl} code={code} title={title} onEnd={conclude} />;
  if (ending?.reason === 'microphone') {
    return <MicrophoneProblemView problem={ending.problem} onClose={() => setEnding(undefined)} />;
  }
  const message =
    ending && (ending.reason === 'failure' ? describeFailure(ending.error) : t(`endings.${ending.reason}`));
  const isFinal = ['refused', 'removed', 'ended'].includes(ending?.reason ?? '');
  return (
    <EntryForm title={title} intro={when}>
      <Notice kind={ending?.reason === 'failure' ? 'error' : 'info'} message={message} />
      {!isFinal && <GuestNameForm name={readPass(code).name ?? ''} onAsk={ask} />}
    </EntryForm>
  );
}
