import type { Action, Dispatch } from '@reduxjs/toolkit';

interface Lifecycle<Answer> {
  dispatch: Dispatch<Action>;
  queryFulfilled: Promise<{ data: Answer }>;
}

/** Dispatches an action made from a call's answer. A failure is shown by whoever made the call. */
export function onAnswer<Answer>(
  actionFor: (answer: Answer) => Action,
): (request: unknown, lifecycle: Lifecycle<Answer>) => Promise<void> {
  return async (_request, { dispatch, queryFulfilled }) => {
    const answer = await queryFulfilled.catch(() => null);
    if (answer) dispatch(actionFor(answer.data));
  };
}
