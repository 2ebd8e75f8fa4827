import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { FakeWebSocket } from './fakeWebSocket';
import { setNetworkConnected } from './networkMock';
import { clearQueryTimeouts, recordQueryTimeouts } from './queryTimers';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual('./bottomSheetMock'),
}));

// Metro resolves the source. In the compiled build, the Babel plugin does not recognize the gesture's worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Jest performs no layout, and FlashList renders no row in a viewport of size 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// Testing Library recognizes only the iOS host component as a switch.
jest.mock('react-native/Libraries/Components/Switch/Switch', () => ({
  __esModule: true,
  default: (props: object) =>
    jest.requireActual('react').createElement('RCTSwitch', { accessibilityRole: 'switch', ...props }),
}));

// A DOM component renders this WebView with a URL on the development server.
jest.mock('@expo/dom-webview', () => ({ WebView: 'DomWebView' }));
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://localhost:8081/', fullBundleUrl: null, bundleLoadedFromServer: false }),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('./zustandMock').createStore,
}));

jest.mock('expo-network', () => jest.requireActual('./networkMock'));

// An icon whose font is not loaded sets state after the test's render has returned.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

Object.assign(globalThis, { WebSocket: FakeWebSocket });
recordQueryTimeouts();

// The default of 1 second is shorter than an autosave interval.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  FakeWebSocket.instances = [];
  setNetworkConnected(true);
  await AsyncStorage.clear();
});

// The automatic cleanup first yields to the event loop, where the app's timers would update state outside `act`.
afterEach(cleanupAsync);

afterAll(clearQueryTimeouts);
