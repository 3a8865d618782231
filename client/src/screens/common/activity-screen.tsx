import { riyadhDay } from '@chalet/core/riyadh-time';
import type { ActivityEvent } from '@chalet/core/wire/activity';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../../components/money/event-card';
import { Section } from '../../components/ui/card';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { useFormat } from '../../i18n/format';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useActivityInfiniteQuery } from '../../store/money/endpoints';
import { itemsOf } from '../../store/paged';

function firstOfEachDay(events: ActivityEvent[]): Set<ActivityEvent> {
  const days = events.map(({ at }) => riyadhDay(at));
  return new Set(events.filter((_, index) => days[index] !== days[index - 1]));
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useActivityInfiniteQuery();
  const dayOpeners = useMemo(() => firstOfEachDay(itemsOf(query.currentData)), [query.currentData]);

  function renderEvent(event: ActivityEvent): ReactElement {
    const card = <EventCard event={event} />;
    if (!dayOpeners.has(event)) return card;
    return <Section title={format.nearDay(riyadhDay(event.at))}>{card}</Section>;
  }

  return (
    <Screen title={t('common.places.Activity')} subtitle={t('money.activity.hint')} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderEvent}
        empty={
          <EmptyState
            icon={PLACE_ICONS.Activity}
            title={t('money.activity.empty')}
            text={t('money.activity.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
