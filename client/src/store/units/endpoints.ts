import type { Page } from '@chalet/core/wire/common';
import type { OwnerProfile } from '@chalet/core/wire/owners';
import type { Review, ReviewRequest } from '@chalet/core/wire/reviews';
import type { Unit, UnitSummary } from '@chalet/core/wire/units';
import { api } from '../api';
import { paged, type Cursor } from '../paged';
import type { SearchFilters } from './filters';

type UnitsQuery = SearchFilters & { ownerGroupId?: string; limit?: number };

export const unitsApi = api.injectEndpoints({
  endpoints: (build) => ({
    units: build.infiniteQuery<Page<UnitSummary>, UnitsQuery, Cursor>({
      ...paged((params) => ({ url: '/units', params })),
      providesTags: ['Unit'],
    }),
    unit: build.query<Unit, string>({
      query: (id) => `/units/${id}`,
      providesTags: ['Unit'],
    }),
    ownerProfile: build.query<OwnerProfile, string>({
      query: (id) => `/owners/${id}`,
      providesTags: ['Owner'],
    }),
    reviews: build.infiniteQuery<Page<Review>, string, Cursor>({
      ...paged((unitId) => ({ url: `/units/${unitId}/reviews`, params: { limit: 5 } })),
      providesTags: ['Review'],
    }),
    addReview: build.mutation<Review, ReviewRequest>({
      query: (body) => ({ url: '/reviews', method: 'POST', body, once: true }),
      invalidatesTags: ['Review', 'Unit', 'Owner', 'Booking'],
    }),
  }),
});

export const {
  useUnitsInfiniteQuery,
  useUnitQuery,
  useOwnerProfileQuery,
  useReviewsInfiniteQuery,
  useAddReviewMutation,
} = unitsApi;
