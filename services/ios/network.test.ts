import { addNetworkStateListener } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it.each([
  [[true, true], 0],
  [[true, false], 0],
  [[false, true, true], 1],
])('counts the connection states %j as %i reconnects', (states, reconnectCount) => {
  const listener = jest.fn();
  network.subscribeToReconnects(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  states.forEach((isConnected) => emitState({ isConnected }));

  expect(listener).toHaveBeenCalledTimes(reconnectCount);
});
