import { fireEvent, render, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import { DateTimeField } from '../components';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

async function openPicker() {
  const onChange = jest.fn();
  await renderScreen(
    () => <DateTimeField label="From" value={new Date(2027, 0, 9)} onChange={onChange} />,
    {
      services: { dateTimePicker },
    },
  );
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  return { onChange, picker: screen.UNSAFE_getByType('DateTimePicker') };
}

test('a chosen date is reported once: after Done on iOS, at once on Android', async () => {
  const { onChange, picker } = await openPicker();
  const date = new Date(2027, 0, 31);

  fireEvent(picker, 'valueChange', {}, date);
  screen.queryAllByRole('button', { name: 'Done' }).forEach((button) => fireEvent.press(button));

  expect(onChange.mock.calls).toEqual([[date]]);
  expect(screen.UNSAFE_queryByType('DateTimePicker')).toBeNull();
});

test('a render with new callbacks leaves the native picker’s props unchanged', () => {
  const createPicker = () => <dateTimePicker.Picker onChange={() => {}} onDismiss={() => {}} />;
  render(createPicker());
  const { props } = screen.UNSAFE_getByType('DateTimePicker');

  screen.rerender(createPicker());

  expect(screen.UNSAFE_getByType('DateTimePicker').props).toEqual(props);
});
