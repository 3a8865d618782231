import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

type Stop = () => void;

export interface DevicePush {
  /** Reports the device's own APNs or FCM token once allowed to, and again when it changes. */
  watchToken: (channelName: string, report: (token: string) => void) => Stop | undefined;
  /** Reports the data of each push that is tapped, including one that started the app. */
  watchTaps: (report: (data: Record<string, unknown>) => void) => Stop | undefined;
}

async function askPermission(channelName: string): Promise<boolean> {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync('default', { name: channelName, importance });
  }
  // The system prompts only while it may, and otherwise answers with the earlier choice.
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const devicePush: DevicePush = {
  watchToken(channelName, report) {
    // Expo Go has no token of this app's, and throws on Android when asked for one.
    if (isRunningInExpoGo()) return;
    const changes = Notifications.addPushTokenListener(({ data }) => report(data));
    askPermission(channelName)
      .then(
        async (granted) => granted && report((await Notifications.getDevicePushTokenAsync()).data),
      )
      .catch((error: unknown) => console.warn('This device gives no push token.', error));
    return () => changes.remove();
  },

  watchTaps(report) {
    function handle({ notification: { request } }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // FCM's data comes with the content, and the keys beside APNs's `aps` with the trigger.
      const { payload } = Object(request.trigger) as Notifications.PushNotificationTrigger;
      report({ ...payload, ...request.content.data });
    }
    const launch = Notifications.getLastNotificationResponse();
    if (launch) handle(launch);
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    return () => taps.remove();
  },
};
