import type { ActivityEvent } from '@chalet/core/wire/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../ui/card';
import { QueryState, Skeleton, type Loadable } from '../ui/states';
import { BookingTimeline } from './booking-timeline';

export function TimelineSection({
  activity,
}: {
  activity: Loadable<ActivityEvent[]>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section card title={t('bookings.detail.timeline')}>
      <QueryState query={activity} skeleton={<Skeleton className="h-16" />}>
        {(events) => <BookingTimeline events={events} />}
      </QueryState>
    </Section>
  );
}
