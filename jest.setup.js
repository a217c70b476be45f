jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// These libraries publish no Jest mock.
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));
jest.mock('react-native-sound', () => {
  const Sound = jest.fn(() => ({ play: jest.fn(), release: jest.fn() }));
  return Object.assign(Sound, { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() });
});

const IGNORED_WARNING_PREFIXES = [
  // react-native-notifier mounts its hidden default banner, which uses it.
  'SafeAreaView has been deprecated',
  // react-native-sortables passes dependency arrays on every platform.
  '[Reanimated] Dependencies should only be used on the web',
  // The mocked ScrollView has no native tag.
  '[Reanimated] animatedRef is not initialized in useScrollOffset',
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNING_PREFIXES.some((prefix) => String(message).startsWith(prefix))) printWarning(message, ...details);
};
