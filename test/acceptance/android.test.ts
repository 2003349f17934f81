import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildTask } from '../builders';
import {
  expectLabel,
  expectText,
  pressControls,
  renderTask,
  runAndSettle,
  typeText,
} from '../renderApp';

let backListeners;

/** Calls the newest listener first, as Android does. */
function pressSystemBack() {
  return runAndSettle(() =>
    [...backListeners].reverse().some(listener => listener()),
  );
}

beforeEach(async () => {
  backListeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  await renderTask(buildTask());
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressControls('Add payment');
});

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('back closes an open sheet and stays on the screen', async () => {
  await pressSystemBack();
  expectText('Progress');
});

test('back closes only the dialog above a sheet', async () => {
  await typeText('Amount', '750');
  await pressControls('Close');
  await pressSystemBack();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('750');
});

test('back leaves the screen once no overlay is open', async () => {
  await pressSystemBack();
  await pressSystemBack();
  expectText('Leaving Berlin');
});

test('the system date dialog needs no second confirmation', async () => {
  await pressControls(/^Date,/);
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByTestId('date-picker'), '2027-01-05'),
  );
  expectLabel('Date, Tue, 5 Jan 2027');
});
