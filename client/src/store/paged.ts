import type { Page } from '@chalet/core/wire/common';
import type { Call } from './base-query';

/** Empty for the first page. */
export type Cursor = string;

interface PagedEndpoint<Argument> {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam: (last: Page<unknown>) => Cursor | null;
  };
  query: (page: { queryArg: Argument; pageParam: Cursor }) => Call;
}

/** The paging half of a `build.infiniteQuery<Page<Item>, Argument, Cursor>` definition. */
export function paged<Argument = void>(
  callFor: (argument: Argument) => Call,
): PagedEndpoint<Argument> {
  return {
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (last) => last.nextCursor },
    query({ queryArg, pageParam }) {
      const call = callFor(queryArg);
      return { ...call, params: { ...call.params, cursor: pageParam || undefined } };
    },
  };
}

export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
