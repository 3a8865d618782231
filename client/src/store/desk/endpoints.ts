import type { Page, ReasonRequest } from '@chalet/core/wire/common';
import type {
  Agent,
  AssignRequest,
  CaseFile,
  CreditRequest,
  DeskCounts,
  DeskFigures,
  FollowUp,
  QueueQuery,
  ResolveRequest,
} from '@chalet/core/wire/desk';
import type { Thread } from '@chalet/core/wire/threads';
import { api } from '../api';
import type { Call } from '../base-query';
import { paged, type Cursor } from '../paged';

type OnTicket<Body> = { threadId: string } & Body;

interface TicketAct {
  query: (request: OnTicket<object>) => Call;
  invalidatesTags: readonly ['Case', 'Queue', 'Statement'];
}

function ticketAct(name: string): TicketAct {
  return {
    query: ({ threadId, ...body }) => ({
      url: `/threads/${threadId}/${name}`,
      method: 'POST',
      body,
      once: true,
    }),
    invalidatesTags: ['Case', 'Queue', 'Statement'],
  };
}

const deskApi = api.injectEndpoints({
  endpoints: (build) => ({
    queue: build.infiniteQuery<Page<Thread>, Pick<QueueQuery, 'view' | 'q'>, Cursor>({
      ...paged((params) => ({ url: '/agent/queue', params })),
      providesTags: ['Queue'],
    }),
    myMostPressing: build.query<Thread | null, void>({
      query: () => ({ url: '/agent/queue', params: { view: 'mine', limit: 1 } }),
      transformResponse: (page: Page<Thread>) => page.items[0] ?? null,
    }),
    deskCounts: build.query<DeskCounts, void>({
      query: () => '/agent/counts',
      providesTags: ['Queue', 'FollowUp', 'Approval'],
    }),
    caseFile: build.query<CaseFile, string>({
      query: (threadId) => `/threads/${threadId}/case`,
      providesTags: (_file, _error, id) => [{ type: 'Case', id }],
    }),
    agents: build.query<Page<Agent>, void>({ query: () => '/agent/agents' }),
    followUps: build.infiniteQuery<Page<FollowUp>, void, Cursor>({
      ...paged(() => ({ url: '/agent/follow-ups' })),
      // A complaint takes its booking's review off this list.
      providesTags: ['FollowUp', 'Queue'],
    }),
    figures: build.query<DeskFigures, number>({
      query: (days) => ({ url: '/agent/figures', params: { days } }),
    }),
    takeNext: build.mutation<Thread | null, void>({
      query: () => ({ url: '/agent/queue/next', method: 'POST', once: true }),
      invalidatesTags: ['Case', 'Queue'],
    }),
    assignTicket: build.mutation<Thread, OnTicket<AssignRequest>>(ticketAct('assign')),
    creditWallet: build.mutation<unknown, OnTicket<Required<CreditRequest>>>(ticketAct('credit')),
    cancelForOwnerFault: build.mutation<Thread, OnTicket<ReasonRequest>>(
      ticketAct('cancel-booking'),
    ),
    resolveTicket: build.mutation<Thread, OnTicket<ResolveRequest>>(ticketAct('resolve')),
    dismissFollowUp: build.mutation<null, string>({
      query: (id) => ({ url: `/agent/follow-ups/${id}/dismiss`, method: 'POST' }),
      invalidatesTags: ['FollowUp'],
    }),
  }),
});

export const {
  useQueueInfiniteQuery,
  useLazyMyMostPressingQuery,
  useDeskCountsQuery,
  useCaseFileQuery,
  useAgentsQuery,
  useFollowUpsInfiniteQuery,
  useFiguresQuery,
  useTakeNextMutation,
  useAssignTicketMutation,
  useCreditWalletMutation,
  useCancelForOwnerFaultMutation,
  useResolveTicketMutation,
  useDismissFollowUpMutation,
} = deskApi;
