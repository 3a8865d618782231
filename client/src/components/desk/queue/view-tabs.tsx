import { QUEUE_VIEWS, type QueueView } from '@chalet/core/wire/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskCountsQuery } from '../../../store/desk/endpoints';
import { Tabs } from '../../ui/tabs';
import { useShortcuts } from '../shortcuts/use-shortcuts';

interface ViewTabsProps {
  /** Null during a search, which spans every view. */
  view: QueueView | null;
  onChange: (view: QueueView) => void;
  className?: string;
}

export function ViewTabs({ view, onChange, className }: ViewTabsProps): ReactElement {
  const { t } = useTranslation();
  const { data } = useDeskCountsQuery();
  const counts: Partial<Record<QueueView, number>> = { ...data, needs_reply: data?.needsReply };
  const following = QUEUE_VIEWS[view ? QUEUE_VIEWS.indexOf(view) + 1 : 0] ?? QUEUE_VIEWS[0];
  useShortcuts({ nextView: () => onChange(following) });

  return (
    <Tabs
      options={QUEUE_VIEWS.map((value) => ({
        value,
        label: t(`desk.queue.views.${value}`),
        count: counts[value],
      }))}
      value={view}
      onChange={(chosen) => chosen && onChange(chosen)}
      className={className}
    />
  );
}
