import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WallInput } from './WallInput';

function systemPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('When').props;
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test.each([
  ['time', '21:30', new Date(2024, 0, 1, 21, 30), '02:05'],
  ['date', '2027-12-24', new Date(2027, 11, 24, 12), '2028-03-01'],
] as const)('the system’s picker opens at the %s, and answers in the same form', (kind, value, shown, answer) => {
  const onChange = jest.fn();
  render(<WallInput label="When" {...{ kind, value, onChange }} />);
  const picker = systemPicker();
  expect(picker).toMatchObject({ mode: kind, value: shown });
  picker.onValueChange({}, new Date(2028, 2, 1, 2, 5));
  expect(onChange).toHaveBeenCalledWith(answer);
});
