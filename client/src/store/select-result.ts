// Values for a query hook's `selectFromResult`.

interface Progress<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
}

/** A refresh then draws the screen again only if the answer differs. */
export function answerOnly<Data>({
  currentData,
  error,
  isFetching,
}: Progress<Data>): Progress<Data> {
  return { currentData, error, isFetching: isFetching && currentData === undefined };
}

/** For an answer that is fetched ahead, and drawn by another component. */
export function nothing(): Record<string, never> {
  return {};
}
