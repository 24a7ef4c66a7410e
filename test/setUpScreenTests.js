jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// expo-router's testing library replaces Reanimated with this mock, which lacks hooks that the app
// uses. The real library runs in Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

beforeEach(() => {
  // launchApp turns fake timers on. A test's set-up, which comes before it, needs real ones.
  jest.useRealTimers();
  require('react-native').AppState.addEventListener.mockClear();
});
