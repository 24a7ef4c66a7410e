require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

beforeEach(() => {
  // launchApp turns fake timers on. A test's set-up, which comes before it, needs real ones.
  jest.useRealTimers();
  require('react-native').AppState.addEventListener.mockClear();
});
