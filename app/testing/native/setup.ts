import { jest } from '@jest/globals';

// Stand-ins for the native modules, built from their typings. They show what our code asks of a phone, not what a phone does.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// Skia cannot load here. Its painter is tested with CanvasKit.
jest.mock('../../src/features/map/surface', () => ({ Surface: () => null }));
jest.mock('expo-notifications', () => require('./notifications').notificationsModule);
jest.mock('expo-widgets', () => require('./widgets').widgetsModule);
jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
