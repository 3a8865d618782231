import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks';
import { draftDropped, draftSaved } from './slice';

/** Like `useState`, but the value (plain JSON) survives leaving the screen and a restart. */
export function useDraft<Value>(
  key: string,
  blank: Value,
): [value: Value, save: (value: Value) => void, drop: () => void] {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.drafts.byKey[key]) as Value | undefined;
  const save = useCallback(
    (value: Value) => void dispatch(draftSaved({ key, value })),
    [dispatch, key],
  );
  const drop = useCallback(() => void dispatch(draftDropped(key)), [dispatch, key]);
  return [stored ?? blank, save, drop];
}
