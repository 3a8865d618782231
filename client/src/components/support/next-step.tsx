import { riyadhDay, type Instant } from '@chalet/core/riyadh-time';
import type { ComplaintSummary } from '@chalet/core/wire/threads';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../lib/use-now';
import { Text } from '../ui/text';
import type { Standing } from './standing';

function ReplyDue({ at }: { at: Instant }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const time = riyadhDay(at) === riyadhDay(now) ? format.time(at) : format.dateTime(at);
  if (new Date(at) < now) {
    return (
      <Text variant="small" className="text-danger">
        {t('support.ticket.overdue', { time })}
      </Text>
    );
  }
  const left = format.duration(differenceInMinutes(at, now, { roundingMethod: 'round' }));
  return <Text variant="small">{t('support.ticket.due', { left, time })}</Text>;
}

interface NextStepProps {
  ticket: ComplaintSummary;
  standing: Standing;
}

/** One line on what the reader can expect now, or on how the ticket ended. */
export function NextStep({
  ticket: { replyDueAt, outcome },
  standing,
}: NextStepProps): ReactElement | null {
  const { t } = useTranslation();
  if (standing === 'resolved') {
    return (
      outcome && (
        <Text variant="small">
          {t('support.ticket.outcome', { outcome: t(`support.outcomes.${outcome}`) })}
        </Text>
      )
    );
  }
  if (standing === 'support' && replyDueAt) return <ReplyDue at={replyDueAt} />;
  return <Text variant="small">{t(`support.ticket.next.${standing}`)}</Text>;
}
