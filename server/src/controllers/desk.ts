import type { Page } from '@chalet/core/wire/common';
import type { Agent, DeskCounts, DeskFigures, FollowUp, QueueQuery } from '@chalet/core/wire/desk';
import type { Thread } from '@chalet/core/wire/threads';
import { listAgents } from '../services/desk/agents';
import { deskFigures } from '../services/desk/figures';
import { dismissFollowUp, listFollowUps } from '../services/desk/follow-ups';
import { countDeskWork, listQueue } from '../services/desk/queue';
import { mapPage, type Paging } from '../services/paging';
import { takeNext } from '../services/tickets/assign';
import type { Call } from './call';
import { toReview } from './reviews';
import { toThread } from './thread-answers';

export async function queue({ caller, input }: Call<QueueQuery & Paging>): Promise<Page<Thread>> {
  return mapPage(await listQueue(caller, input), toThread);
}

export async function next({ caller }: Call): Promise<Thread | undefined> {
  const taken = await takeNext(caller);
  return taken && toThread(taken);
}

export function counts({ caller }: Call): Promise<DeskCounts> {
  return countDeskWork(caller);
}

export async function agents(): Promise<Page<Agent>> {
  return { items: await listAgents(), nextCursor: null };
}

export async function followUps({ input }: Call<Paging>): Promise<Page<FollowUp>> {
  return mapPage(await listFollowUps(input), (row) => {
    const { unitName, bookingReference, language } = row;
    return { ...toReview(row), unitName, bookingReference, language };
  });
}

export function dismiss({ caller, id }: Call): Promise<void> {
  return dismissFollowUp(caller, id);
}

export function figures({ input }: Call<{ days: number }>): Promise<DeskFigures> {
  return deskFigures(input.days);
}
