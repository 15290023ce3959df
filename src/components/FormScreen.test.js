import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderScreen } from '../../test/render';
import { pressButton } from '../../test/userActions';
import { FormScreen, FormTextField } from '.';

async function renderFilledForm(onSubmit) {
  function PhoneForm() {
    const form = useForm({ defaultValues: { phone: '' } });
    return (
      <FormScreen title="Contact" form={form} onSubmit={onSubmit}>
        <FormTextField
          control={form.control}
          name="phone"
          label="Phone"
          hint="With the area code"
        />
      </FormScreen>
    );
  }
  const { navigation, services } = await renderScreen(PhoneForm);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Phone'), '0750'));
  return { services, getRouteName: () => navigation.getCurrentRoute().name };
}

test('goes back without a question after a successful save', async () => {
  const onSubmit = jest.fn(async () => {});
  const { getRouteName } = await renderFilledForm(onSubmit);

  await pressButton('Save');

  await waitFor(() => expect(getRouteName()).toBe('Previous'));
  expect(onSubmit).toHaveBeenCalledWith({ phone: '0750' });
});

test('a failed save shows its reason, keeps the text and can be repeated', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce({ status: 0, code: 'network' });
  await renderFilledForm(onSubmit);
  await pressButton('Save');
  await screen.findByText(/Can’t reach the server/);

  await pressButton('Save');

  await waitFor(() => expect(onSubmit).toHaveBeenNthCalledWith(2, { phone: '0750' }));
});

test('an error that names a field takes the place of that field’s hint', async () => {
  await renderFilledForm(() =>
    Promise.reject({ status: 400, code: 'invalid_phone', field: 'phone' }),
  );

  await pressButton('Save');

  expect(await screen.findByText('This phone number isn’t valid.')).toBeOnTheScreen();
  expect(screen.queryByText('With the area code')).not.toBeOnTheScreen();
});

test('leaves with unsaved text only after Discard', async () => {
  const { getRouteName } = await renderFilledForm();
  await pressButton('Back');
  expect(getRouteName()).toBe('Tested');

  await pressButton('Discard');

  expect(getRouteName()).toBe('Previous');
});

test('Android’s back button closes the question and keeps the text', async () => {
  const { services } = await renderFilledForm();
  await pressButton('Back');

  act(() => services.backButton.emit());

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0750');
});
