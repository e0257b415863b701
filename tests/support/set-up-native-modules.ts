/* These replace third-party native modules only, with the mocks that their packages ship. */

// Reanimated loads first, or expo-router installs a partial mock that breaks the bottom sheet.
import 'react-native-reanimated';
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

// Reanimated reads Reduce Motion once, when it loads, so a test sets it through this hook.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));
jest.requireActual<{ setUpTests: () => void }>('react-native-reanimated').setUpTests();

afterEach(() => {
  if (jest.isMockFunction(console.error)) jest.mocked(console.error).mockRestore();
  jest.useRealTimers();
});
