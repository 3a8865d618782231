import type { Thread } from '@chalet/core/wire/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, subjectOf } from './ticket-words';
import { IconTile } from '../ui/icon';
import { Pill } from '../ui/pill';
import { iconOf } from './icons';
import { STANDING_TONES, standingOf } from './standing';
import { ThreadCard } from './thread-card';
import { useSide } from './use-side';

export function TicketCard({ ticket }: { ticket: Thread }): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(ticket, useSide(ticket));
  return (
    <ThreadCard
      thread={ticket}
      emblem={
        <IconTile icon={iconOf(ticket)} tone={standing === 'resolved' ? 'neutral' : 'primary'} />
      }
      title={subjectOf(t, ticket)}
      subtitle={dotted(ticket.reference, ticket.unitName)}
      pill={<Pill tone={STANDING_TONES[standing]} label={t(`support.standings.${standing}`)} />}
    />
  );
}
