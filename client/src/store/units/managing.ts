import { LIMITS } from '@chalet/core/limits';
import type { Page, ReasonRequest } from '@chalet/core/wire/common';
import type { OwnerGroup, OwnerGroupRequest } from '@chalet/core/wire/owners';
import type {
  Approval,
  Offer,
  OfferRequest,
  Unit,
  UnitRequest,
  UnitSummary,
} from '@chalet/core/wire/units';
import { api } from '../api';
import type { Call } from '../base-query';
import { paged, type Cursor } from '../paged';

/** A new record has no id yet. */
type Saving<Request> = Request & { id: string | undefined };

function saveIn(collection: string): (request: Saving<object>) => Call {
  return ({ id, ...body }) =>
    id
      ? { url: `${collection}/${id}`, method: 'PATCH', body }
      : { url: collection, method: 'POST', body, once: true };
}

export const {
  useOwnGroupQuery,
  useSaveGroupMutation,
  useOwnUnitsInfiniteQuery,
  useSaveUnitMutation,
  useSetUnitHiddenMutation,
  useDeleteUnitMutation,
  useSaveOfferMutation,
  useDeleteOfferMutation,
  useApprovalsInfiniteQuery,
  useApproveUnitMutation,
  useSendUnitBackMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // Approving a unit verifies its group.
    ownGroup: build.query<OwnerGroup, void>({
      query: () => '/owner/group',
      providesTags: ['Owner', 'Unit'],
    }),
    saveGroup: build.mutation<OwnerGroup, OwnerGroupRequest>({
      query: (body) => ({ url: '/owner/group', method: 'PUT', body }),
      invalidatesTags: ['Owner'],
    }),
    ownUnits: build.infiniteQuery<Page<UnitSummary>, void, Cursor>({
      ...paged(() => ({ url: '/owner/units', params: { limit: LIMITS.largestPageSize } })),
      providesTags: ['Unit'],
    }),
    saveUnit: build.mutation<Unit, Saving<UnitRequest>>({
      query: saveIn('/units'),
      invalidatesTags: ['Unit'],
    }),
    setUnitHidden: build.mutation<Unit, { id: string; hidden: boolean }>({
      query: ({ id, hidden }) => ({
        url: `/units/${id}/${hidden ? 'hide' : 'show'}`,
        method: 'POST',
      }),
      invalidatesTags: ['Unit'],
    }),
    deleteUnit: build.mutation<null, string>({
      query: (id) => ({ url: `/units/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Unit'],
    }),
    saveOffer: build.mutation<Offer, Saving<OfferRequest>>({
      query: saveIn('/offers'),
      invalidatesTags: ['Unit'],
    }),
    deleteOffer: build.mutation<null, string>({
      query: (id) => ({ url: `/offers/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Unit'],
    }),
    approvals: build.infiniteQuery<Page<Approval>, void, Cursor>({
      ...paged(() => ({ url: '/agent/approvals' })),
      providesTags: ['Unit', 'Approval'],
    }),
    approveUnit: build.mutation<Unit, string>({
      query: (id) => ({ url: `/units/${id}/approve`, method: 'POST' }),
      invalidatesTags: ['Approval'],
    }),
    sendUnitBack: build.mutation<Unit, { id: string } & ReasonRequest>({
      query: ({ id, ...body }) => ({
        url: `/units/${id}/send-back`,
        method: 'POST',
        body,
        once: true,
      }),
      invalidatesTags: ['Approval'],
    }),
  }),
});
