import type { ReactElement } from 'react';
import { Screen } from './screen';
import { QueryState, type Loadable } from './states';

interface LoadedScreenProps<Data> {
  title: string;
  query: Loadable<Data>;
  children: (data: Data) => ReactElement;
}

/** For a screen whose footer and hooks need the data too: a bare one stands in until it comes. */
export function LoadedScreen<Data>({
  title,
  query,
  children,
}: LoadedScreenProps<Data>): ReactElement {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen title={title}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
