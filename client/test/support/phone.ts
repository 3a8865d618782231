// Stand-ins for the native modules that jest-expo does not cover, each from its own library
// where it has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false, // Toasts ask, and the library's mock leaves it out.
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

// By its path, since `ws` offers only a stub to what it takes for a browser.
globalThis.WebSocket = class extends require('../../../node_modules/ws/index') {
  constructor(url) {
    super(url);
    // A phone's socket does not throw when nobody listens for its errors.
    this.on('error', () => undefined);
  }
};
