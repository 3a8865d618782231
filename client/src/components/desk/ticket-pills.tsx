import type { Instant } from '@chalet/core/riyadh-time';
import type { Thread } from '@chalet/core/wire/threads';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';
import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../lib/use-now';
import { Pill } from '../ui/pill';

const DUE_SOON_MINUTES = 30;

function DuePill({ dueAt }: { dueAt: Instant }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const minutes = Math.abs(differenceInMinutes(dueAt, now));
  const time = useFormat().duration(minutes);
  if (isAfter(now, dueAt))
    return <Pill icon={Clock} tone="danger" label={t('desk.queue.overdue', { time })} />;
  return (
    <Pill
      icon={Clock}
      tone={minutes < DUE_SOON_MINUTES ? 'warning' : 'neutral'}
      label={t('desk.queue.left', { time })}
    />
  );
}

/** Where a ticket stands: how pressing it is and who owes the next word, or how it ended. */
export function TicketPills({ ticket }: { ticket: Thread }): ReactElement {
  const { t } = useTranslation();
  const { status, outcome, solved, urgency, turn, replyDueAt } = ticket;
  if (status === 'resolved') {
    return (
      <>
        {outcome && <Pill tone="info" label={t(`support.outcomes.${outcome}`)} />}
        {solved && <Pill icon={Check} tone="success" label={t('desk.case.solved')} />}
      </>
    );
  }
  return (
    <>
      {urgency === 'urgent' && (
        <Pill icon={Flame} tone="danger" label={t('desk.queue.urgency.urgent')} />
      )}
      {urgency === 'high' && (
        <Pill icon={ChevronsUp} tone="warning" label={t('desk.queue.urgency.high')} />
      )}
      {replyDueAt !== null && <DuePill dueAt={replyDueAt} />}
      {turn && turn !== 'support' && (
        <Pill
          tone={turn === 'owner' ? 'info' : 'neutral'}
          label={t(`desk.queue.waitingFor.${turn}`)}
        />
      )}
    </>
  );
}
