import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));
// UTC+14, so noon falls on another date in the zone that Date uses.
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Pacific/Kiritimati',
}));

const { open, dismiss } = jest.requireMock(
  '@react-native-community/datetimepicker',
).DateTimePickerAndroid;
const EXPECTED_NATIVE_PROPS = {
  value: new Date('2027-07-19T22:00:00Z'),
  timeZoneName: 'Pacific/Kiritimati',
};
const JULY_25_NOON = new Date('2027-07-24T22:00:00Z');
const EVENT = { nativeEvent: { timestamp: JULY_25_NOON.getTime() } };

function buildProps() {
  return {
    value: '2027-07-20',
    accentColor: '#15803D',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function renderPicker(os: 'android' | 'ios') {
  jest.clearAllMocks();
  Platform.OS = os;
  const props = buildProps();
  render(<DateTimePicker {...props} />);
  return { ...props, dialogOptions: open.mock.lastCall?.[0] };
}

describe('on iOS', () => {
  test('shows value in the current device zone', () => {
    renderPicker('ios');

    expect(screen.root.props).toMatchObject(EXPECTED_NATIVE_PROPS);
  });

  test('reports the selected date in the current device zone', () => {
    const { onChange } = renderPicker('ios');

    fireEvent(screen.root, 'valueChange', EVENT, JULY_25_NOON);

    expect(onChange).toHaveBeenCalledWith('2027-07-25');
  });
});

describe('on Android', () => {
  test('opens the dialog on value in the current device zone', () => {
    expect(renderPicker('android').dialogOptions).toMatchObject(
      EXPECTED_NATIVE_PROPS,
    );
  });

  test('does not reopen the dialog on a re-render', () => {
    renderPicker('android');

    screen.rerender(<DateTimePicker {...buildProps()} />);

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('reports the confirmed date to the latest onChange', () => {
    const { dialogOptions } = renderPicker('android');
    const latestProps = buildProps();
    screen.rerender(<DateTimePicker {...latestProps} />);

    dialogOptions.onValueChange(EVENT, JULY_25_NOON);

    expect(latestProps.onChange).toHaveBeenCalledWith('2027-07-25');
  });

  test.each(['onDismiss', 'onError'])(
    'reports %s of the dialog as a dismissal',
    callbackName => {
      const { dialogOptions, onDismiss } = renderPicker('android');

      dialogOptions[callbackName]();

      expect(onDismiss).toHaveBeenCalledTimes(1);
    },
  );

  test('closes the dialog on unmount', () => {
    renderPicker('android');

    screen.unmount();

    expect(dismiss).toHaveBeenCalledWith('date');
  });

  test('does not report the dismissal that unmounting causes', () => {
    const { dialogOptions, onDismiss } = renderPicker('android');

    screen.unmount();
    dialogOptions.onDismiss();

    expect(onDismiss).not.toHaveBeenCalled();
  });
});
