import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '../../lib/connectivity';
import { useAppDispatch } from '../hooks';
import { connectionChanged } from './slice';

/** Fetches what is on screen again when the connection or the app comes back. */
export function useRecovery(): void {
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      setupListeners(dispatch, (_, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const appState = AppState.addEventListener('change', (state) => {
          dispatch(state === 'active' ? onFocus() : onFocusLost());
        });
        const stopWatching = watchConnection((online) => {
          dispatch(connectionChanged(online));
          dispatch(online ? onOnline() : onOffline());
        });
        return () => {
          appState.remove();
          stopWatching();
        };
      }),
    [dispatch],
  );
}
