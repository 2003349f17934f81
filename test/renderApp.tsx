import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/app/App';
import type { LifecycleState } from '../src/platform/AppLifecycle';
import type { Task } from '../src/domain/records';
import { buildMove, type RecordSet } from './builders';
import { createTestContext, type TestContext } from './createTestContext';
import type { FakeDeviceServices } from './fakes/deviceServices';
import { FAKE_VIEWS } from './fakes/views';

/** Longer than every transition and the double-tap interval. */
const SETTLE_DURATION_MS = 450;

type Name = string | RegExp;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs action, then the promises, effects and transitions that follow from it. */
export async function runAndSettle(action: () => unknown = () => undefined) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

export async function launchApp(device: FakeDeviceServices) {
  render(<App platform={{ ...device, views: FAKE_VIEWS }} />);
  await runAndSettle();
}

export async function relaunchApp(device: FakeDeviceServices) {
  screen.unmount();
  await launchApp(device);
}

/** Stores a move and records, runs prepareDevice, then launches the app on that device. */
export async function renderApp(
  records: RecordSet = {},
  prepareDevice?: (context: TestContext) => unknown,
): Promise<FakeDeviceServices> {
  const context = await createTestContext({ moves: [buildMove()], ...records });
  await prepareDevice?.(context);
  context.connection.close();
  await launchApp(context);
  return context;
}

/** Like renderApp, and opens the detail screen of task. */
export async function renderTask(
  task: Task,
  records: RecordSet = {},
  prepareDevice?: (context: TestContext) => unknown,
) {
  const device = await renderApp({ tasks: [task], ...records }, prepareDevice);
  await openTask(task.title);
  return device;
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

/** Presses each control in turn, found by its accessibility label. */
export async function pressControls(...labels: Name[]) {
  for (const label of labels) {
    const control = screen
      .getAllByLabelText(label)
      .filter(element =>
        ['button', 'radio', 'checkbox', 'switch'].includes(element.props.role),
      );
    expect(control).toHaveLength(1);
    await runAndSettle(() => fireEvent.press(control[0]));
  }
}

export function openTask(title: string) {
  return pressControls(new RegExp(`^${title}, `));
}

export function typeText(label: Name, text: string) {
  const input = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(input, text));
}

export async function selectDate(controlLabel: Name, date: string) {
  await pressControls(controlLabel);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await pressControls('Done');
}

export function setAppState(device: FakeDeviceServices, state: LifecycleState) {
  return runAndSettle(() => device.appLifecycle.setState(state));
}

export async function suspendApp(
  device: FakeDeviceServices,
  durationMs: number,
) {
  await setAppState(device, 'background');
  device.clock.advanceTime(durationMs);
  await setAppState(device, 'active');
}

/** Returns the titles of the checklist's rows, top to bottom. */
export function listRowTitles() {
  return screen
    .queryAllByLabelText(/, (Home|Utility|Internet|Membership|Other), /)
    .map(
      row =>
        (row.props['aria-label'] ?? row.props.accessibilityLabel).split(
          ', ',
        )[0],
    );
}

export function expectText(text: Name) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectLabel(label: Name) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}
