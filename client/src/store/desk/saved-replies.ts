import { LIMITS } from '@chalet/core/limits';
import type { Page } from '@chalet/core/wire/common';
import type { SavedReply, SavedReplyRequest } from '@chalet/core/wire/desk';
import { api } from '../api';

const savedRepliesApi = api.injectEndpoints({
  endpoints: (build) => ({
    savedReplies: build.query<SavedReply[], void>({
      query: () => ({ url: '/agent/replies', params: { limit: LIMITS.largestPageSize } }),
      transformResponse: (page: Page<SavedReply>) => page.items,
      providesTags: ['SavedReply'],
    }),
    saveReply: build.mutation<SavedReply, SavedReplyRequest & { id?: string }>({
      query: ({ id, ...body }) =>
        id
          ? { url: `/agent/replies/${id}`, method: 'PUT', body }
          : { url: '/agent/replies', method: 'POST', body, once: true },
      invalidatesTags: ['SavedReply'],
    }),
    deleteReply: build.mutation<null, string>({
      query: (id) => ({ url: `/agent/replies/${id}`, method: 'DELETE' }),
      invalidatesTags: ['SavedReply'],
    }),
  }),
});

export const { useSavedRepliesQuery, useSaveReplyMutation, useDeleteReplyMutation } =
  savedRepliesApi;
