import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const platform = jest.replaceProperty(Platform, 'OS', 'android');
const { Picker } = jest.requireActual('../../../src/platform/expo/datePicker').expoDatePicker;
platform.restore();

function buildPicker(onChange = jest.fn()) {
  return <Picker mode="date" value={new Date()} onChange={onChange} onDismiss={jest.fn()} />;
}

beforeEach(() => jest.clearAllMocks());

test('a re-render leaves the open Android dialog alone', () => {
  const view = render(buildPicker());

  view.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the date chosen in the Android dialog reaches the latest handler', () => {
  const onChange = jest.fn();
  render(buildPicker()).rerender(buildPicker(onChange));
  const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;

  onValueChange({}, new Date(2027, 0, 4));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 4));
});

test('unmounting closes the Android dialog', () => {
  render(buildPicker()).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
