/* These replace third-party native modules only, with the mocks that their packages ship. */
import 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// Where Node's Buffer exists, this package assumes Node's TextDecoder too. A phone has neither.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const actualModule = jest.requireActual<object>('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
  return actualModule;
});

// Metro bundles this package's source. Worklets in its CommonJS build capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// The test renderer has no native view tags.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// expo-router's testing library installs a partial Reanimated mock that breaks the bottom sheet.
jest.dontMock('react-native-reanimated');
jest.requireActual<{ setUpTests: () => void }>('react-native-reanimated').setUpTests();

afterEach(() => {
  if (jest.isMockFunction(console.error)) jest.mocked(console.error).mockRestore();
  jest.useRealTimers();
});
