import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('getState maps %s to %s', (status, expectedState) => {
  AppState.currentState = status;

  expect(appLifecycle.getState()).toBe(expectedState);
});

test('subscribeToState passes changes to the listener', () => {
  const listener = jest.fn();
  appLifecycle.subscribeToState(listener);

  addEventListener.mock.lastCall?.[1]('background');

  expect(listener).toHaveBeenCalledWith('background');
});

test('unsubscribing removes the AppState subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.subscribeToState(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
