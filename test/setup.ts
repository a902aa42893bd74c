import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { resetStores } from './zustandMock';

// Hermes lacks these, although Node has them.
delete Intl.PluralRules;
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;

jest.mock('zustand', () => require('./zustandMock'));
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
// expo-router's testing library installs this mock, which lacks hooks that the app uses.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 180 }),
}));

beforeEach(resetStores);
