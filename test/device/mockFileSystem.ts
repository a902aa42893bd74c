// Import this before a device service, so that the service loads the mock.
jest.mock('expo-file-system', () => require('./fileSystemMock'));
jest.mock('expo-file-system/legacy', () => require('./fileSystemMock'));
