import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from '../src/lib/device-push';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addPushTokenListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function tokensReported({ granted }) {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  const tokens = [];
  devicePush.watchToken('Notifications', (token) => tokens.push(token));
  await new Promise((resolve) => setTimeout(resolve));
  return tokens;
}

test("once allowed, it reports the device's own token, and each new one", async () => {
  const tokens = await tokensReported({ granted: true });
  Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'renewed' });

  expect(tokens).toEqual(['device-token', 'renewed']);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('Expo Go, which has no token to give, is not asked', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);

  expect(await tokensReported({ granted: true })).toEqual([]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a refusal reports nothing', async () => {
  expect(await tokensReported({ granted: false })).toEqual([]);
});
