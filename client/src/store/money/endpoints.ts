import type { ActivityEvent } from '@chalet/core/wire/activity';
import type { Page } from '@chalet/core/wire/common';
import type { StatementMonth } from '@chalet/core/wire/wallet';
import { api } from '../api';
import { paged, type Cursor } from '../paged';

export const { useActivityInfiniteQuery, useStatementInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    activity: build.infiniteQuery<Page<ActivityEvent>, void, Cursor>({
      ...paged(() => ({ url: '/activity' })),
      providesTags: ['Activity'],
    }),
    statement: build.infiniteQuery<Page<StatementMonth & { id: string }>, string, Cursor>({
      ...paged<string>((ownerGroupId) => ({ url: `/owners/${ownerGroupId}/statement` })),
      transformResponse: ({ items, nextCursor }: Page<StatementMonth>) => ({
        items: items.map((row) => ({ ...row, id: row.month })),
        nextCursor,
      }),
      providesTags: ['Statement'],
    }),
  }),
});
