import { useDevicePush } from '../components/notifications/use-device-push';
import { useNotificationBanner } from '../components/notifications/use-notification-banner';
import { useLiveUpdates } from '../lib/socket/use-live-updates';
import { useAccountSync } from '../store/account/use-account-sync';

/** What runs for as long as someone is signed in. Some of it navigates, so it mounts last. */
export function SessionTasks(): null {
  useLiveUpdates();
  useAccountSync();
  useNotificationBanner();
  useDevicePush();
  return null;
}
