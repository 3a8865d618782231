import { useEffect } from 'react';
import { AppState } from 'react-native';
import { API_URL } from '../../config/server-address';
import { useLanguage } from '../../i18n/use-language';
import { useAppDispatch, useOnline, useToken } from '../../store/hooks';
import { connect } from './connection';
import { applyFrame } from './frames';

const SOCKET_URL = `${API_URL.replace(/^http/, 'ws')}/ws`;

/** Keeps the cache in step with the server while someone is signed in. Call it once. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const token = useToken();
  const language = useLanguage();
  const online = useOnline();

  useEffect(() => {
    if (!token || !online) return;
    const open = (): (() => void) =>
      connect(SOCKET_URL, { token, language }, (frame) => applyFrame(frame, dispatch));
    let close = open();
    // A phone cuts the sockets of an app in the background without telling it.
    const returns = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      close();
      close = open();
    });
    return () => {
      returns.remove();
      close();
    };
  }, [dispatch, token, language, online]);
}
