import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createContact } from '../../../test/crmFactories';
import { CAMERA_PHOTO, createFakeCamera } from '../../../test/fakeCamera';
import { createErrorResponse, NETWORK_FAILURE } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { fillField, pressButton } from '../../../test/userActions';
import { ContactFormScreen } from './ContactFormScreen';
import { ScanCardScreen } from './ScanCardScreen';

const FIELDS = {
  name: 'Lana Karim',
  company: 'Zagros Trading',
  title: 'Sales director',
  phone: '+9647700000118',
  email: 'lana@zagros.example',
};
const CARD = { ...FIELDS, raw: 'Lana Karim\nZagros Trading' };
const CARD_WITHOUT_NAMES = { ...CARD, name: '', company: '' };

function renderScanner({ response = CARD, camera = createFakeCamera() } = {}) {
  return renderScreen(ScanCardScreen, {
    screens: { ContactForm: ContactFormScreen },
    services: { camera },
    routes: { 'POST /cards/extract': response, 'POST /contacts': createContact() },
  });
}

async function photographCard() {
  fireEvent(await screen.findByTestId('camera-preview'), 'ready');
  await pressButton('Take photo');
}

test('saves the corrected fields of a photographed card with source card', async () => {
  const { server, navigations } = await renderScanner();

  await photographCard();
  await fillField('Title', 'Director');
  await pressButton('Save');

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'ContactDetail' }]));
  expect(server.getRequests('POST /contacts')[0].body).toEqual({
    ...FIELDS,
    title: 'Director',
    source: 'card',
  });
});

test('uploads the shrunk photo, not the original', async () => {
  const { files } = (await renderScanner()).services;
  const shrunkPhoto = { ...CAMERA_PHOTO, uri: 'file:///small.jpg' };
  files.compressImage.mockResolvedValue(shrunkPhoto);

  await photographCard();

  await screen.findByLabelText('Name');
  expect(files.appendToFormData).toHaveBeenCalledWith(expect.anything(), 'file', shrunkPhoto);
});

test('opens an empty form with the raw text when no name or company is found', async () => {
  await renderScanner({ response: CARD_WITHOUT_NAMES });

  await photographCard();

  expect(await screen.findByText(/No name or company was found/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('');
  expect(screen.getByText('Zagros Trading')).toBeOnTheScreen();
});

test('puts a line of the raw text into the chosen field', async () => {
  await renderScanner({ response: CARD_WITHOUT_NAMES });
  await photographCard();

  await pressButton('Zagros Trading');
  await pressButton('Company');

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Zagros Trading');
});

test('opens an empty form with the reason when extraction fails', async () => {
  await renderScanner({ response: createErrorResponse(503, 'ocr_unavailable') });

  await photographCard();

  expect(await screen.findByText('Card reading isn’t set up on this server.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('keeps the photo for a retry when the network fails', async () => {
  const { server } = await renderScanner({ response: NETWORK_FAILURE });
  await photographCard();
  await screen.findByText(/Can’t reach the server/);
  server.setRoutes({ 'POST /cards/extract': CARD });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(FIELDS.name);
});

test('Cancel returns to the camera while the card is being read', async () => {
  await renderScanner({ response: () => new Promise(() => {}) });
  await photographCard();
  await screen.findByRole('progressbar');

  await pressButton('Cancel');

  expect(await screen.findByText('Fit the card inside the frame')).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  await renderScanner();

  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

  expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
});

describe('without camera permission', () => {
  const renderDenied = () => renderScanner({ camera: createFakeCamera({ isGranted: false }) });

  test('links to the system settings', async () => {
    const { services } = await renderDenied();

    await pressButton('Open settings');

    expect(services.linking.openSettings).toHaveBeenCalled();
  });

  test('shows the camera on return from the settings that allowed it', async () => {
    const { services } = await renderDenied();
    await screen.findByText('Camera access is off');

    services.camera.isGranted = true;
    await act(async () => services.appState.emit(true));

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('reads a photo from the library', async () => {
    const { services } = await renderDenied();
    services.files.pickMedia.mockResolvedValue([CAMERA_PHOTO]);

    await pressButton('Photos');

    expect(await screen.findByLabelText('Company')).toHaveDisplayValue(FIELDS.company);
  });

  test('falls back to a manual form, which refuses to save nothing', async () => {
    const { server } = await renderDenied();

    await pressButton('Enter manually');
    await pressButton('Save');

    expect(await screen.findByText('Enter a name, company, phone or e-mail')).toBeOnTheScreen();
    expect(server.getRequests('POST /contacts')).toEqual([]);
  });
});
