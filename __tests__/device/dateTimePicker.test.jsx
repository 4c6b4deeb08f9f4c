import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '../../services/device/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = Platform.select({
  android: DateTimePickerAndroid.open,
  ios: NativeDateTimePicker,
});
const getNativeProps = () => nativePicker.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

it('shows a time as it is written, whatever the zone of the phone', () => {
  render(<DateTimePicker mode="time" value="14:30" />);

  expect(getNativeProps().value.toTimeString()).toMatch(/^14:30/);
});

it.each([
  ['date', '2027-03-04'],
  ['time', '00:05'],
])('reports a picked %s as a wall clock string', (mode, expectedValue) => {
  const onChange = jest.fn();
  render(<DateTimePicker mode={mode} value={expectedValue} onChange={onChange} />);

  getNativeProps().onValueChange({}, new Date(2027, 2, 4, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it('is a dialog on Android only', () => {
  expect(Boolean(DateTimePicker.isDialog)).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'ios') {
  it('follows the theme of the app instead of the system', () => {
    render(<DateTimePicker isDark mode="time" value="14:30" />);

    expect(getNativeProps().themeVariant).toBe('dark');
  });
}

if (Platform.OS === 'android') {
  it('opens its dialog once, however often it renders', () => {
    const view = render(<DateTimePicker mode="time" value="14:30" onChange={jest.fn()} />);

    view.rerender(<DateTimePicker mode="time" value="14:30" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])('closes its field on the native %s', (eventName) => {
    const onDismiss = jest.fn();
    render(<DateTimePicker mode="time" value="14:30" onDismiss={onDismiss} />);

    getNativeProps()[eventName]();

    expect(onDismiss).toHaveBeenCalled();
  });

  it('closes its dialog when its screen closes', () => {
    render(<DateTimePicker mode="time" value="14:30" />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
