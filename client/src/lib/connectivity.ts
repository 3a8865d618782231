import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { http } from './http';

const PROBE_TIMEOUT_MS = 8000;
const RETRY_MS = 3000;

let report: ((online: boolean) => void) | undefined;
let online = true;
let lastProbe = Promise.resolve(true);
let isQueued = false;
let retry: ReturnType<typeof setTimeout> | undefined;

async function probe(): Promise<boolean> {
  isQueued = false;
  clearTimeout(retry);
  const answers = await http.head('/health', { timeout: PROBE_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
  if (!answers && report) retry = setTimeout(checkConnection, RETRY_MS);
  if (answers !== online) {
    online = answers;
    report?.(online);
  }
  return online;
}

/** Whether our server answers now, which tells a lost connection from one lost reply. */
export function checkConnection(): Promise<boolean> {
  // A probe already under way may have been answered before the network changed.
  if (!isQueued) lastProbe = lastProbe.then(probe);
  isQueued = true;
  return lastProbe;
}

/** Reports when our server stops or starts answering. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  report = listener;
  // NetInfo only says when to look. Its own verdict is about Google's servers, and on Android
  // it passes that one on even when given another address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(checkConnection);
  // In Chromium, NetInfo does not listen for this event.
  const browser = Platform.OS === 'web' ? window : undefined;
  browser?.addEventListener('offline', checkConnection);
  return () => {
    unsubscribe();
    browser?.removeEventListener('offline', checkConnection);
    clearTimeout(retry);
    report = undefined;
  };
}
