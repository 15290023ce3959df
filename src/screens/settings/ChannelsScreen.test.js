import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChannel, createList } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { fillField } from '../../../test/userActions';
import { ChannelsScreen } from './ChannelsScreen';
import { routes as settingsRoutes } from './routes';

const screens = Object.fromEntries(settingsRoutes.map(({ name, component }) => [name, component]));
const UNLINKED_WHATSAPP = createChannel({ type: 'whatsapp_qr', status: 'disconnected' });

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

function renderChannels(channels, routes) {
  return renderScreen(ChannelsScreen, {
    role: 'admin',
    screens,
    routes: { 'GET /channels': createList(channels), ...routes },
  });
}

async function renderForm(typeName, response) {
  const context = await renderChannels([], { 'POST /channels': response });
  await pressText(typeName);
  await screen.findByText('Connect');
  return context;
}

/** `startPairing(body)` returns the Pairing that is polled until `setPairing` replaces it. */
async function renderPairing(startPairing) {
  let pairing;
  const setPairing = (nextPairing) => (pairing = nextPairing);
  await renderChannels([UNLINKED_WHATSAPP], {
    'POST /channels/:id/pairing': ({ body }) => setPairing(startPairing(body)),
    'GET /channels/:id/pairing': () => pairing,
  });
  await pressText('Reconnect');
  return { setPairing };
}

describe('the list', () => {
  test('shows an error with its reason as it happens', async () => {
    const channel = createChannel();
    const { emit } = await renderChannels([channel]);
    await screen.findByText('Connected');

    await emit({
      type: 'channel.status',
      channel: { ...channel, status: 'error', lastError: 'credentials_expired' },
    });

    expect(
      await screen.findByText('Access expired. Reconnect to keep replying.'),
    ).toBeOnTheScreen();
  });

  test('rolls auto-send back when it is not saved', async () => {
    await renderChannels([createChannel()], {
      'PATCH /channels/:id': createErrorResponse(500, 'internal'),
    });

    fireEvent.press(await screen.findByRole('switch'));

    await screen.findByText('The server had a problem. Try again.');
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('renames a channel', async () => {
    const channel = createChannel();
    await renderChannels([channel], {
      'PATCH /channels/:id': ({ body }) => ({ ...channel, ...body }),
    });
    await pressText(channel.label);
    await pressText('Rename');

    await fillField('Name', 'Support bot');
    await pressText('Save');

    expect(await screen.findByText('Support bot')).toBeOnTheScreen();
  });

  test('disconnects only after a confirmation', async () => {
    const channel = createChannel();
    const route = 'POST /channels/:id/disconnect';
    const { server } = await renderChannels([channel], {
      [route]: { ...channel, status: 'disconnected' },
    });
    await pressText(channel.label);
    await pressText('Disconnect');
    await screen.findByText('Disconnect this channel?');
    expect(server.getRequests(route)).toEqual([]);

    await pressText('Disconnect');

    expect(await screen.findByText('Disconnected')).toBeOnTheScreen();
  });

  test('reconnects with the stored credentials when they may still work', async () => {
    const channel = createChannel();
    await renderChannels([{ ...channel, status: 'error', lastError: 'channel_in_use' }], {
      'POST /channels/:id/reconnect': channel,
    });

    await pressText('Reconnect');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  test('asks for new credentials when the stored ones have expired', async () => {
    await renderChannels([createChannel({ status: 'error', lastError: 'credentials_expired' })]);

    await pressText('Reconnect');

    expect(await screen.findByLabelText('Bot token')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('names each empty field before any request', async () => {
    const { server } = await renderForm('WhatsApp Business');

    await pressText('Connect');

    expect(await screen.findAllByText('Fill in this field')).toHaveLength(4);
    expect(server.getRequests('POST /channels')).toEqual([]);
  });

  test('keeps a token that the platform refused, and says so', async () => {
    await renderForm(
      'Telegram',
      createErrorResponse(422, 'credentials_invalid', { field: 'credentials.botToken' }),
    );

    await fillField('Bot token', '123:wrong');
    await pressText('Connect');

    expect(await screen.findByText(/didn’t accept these details/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bot token')).toHaveDisplayValue('123:wrong');
  });

  test('leads on to the verify token of a Meta channel', async () => {
    const channel = createChannel({
      type: 'instagram',
      webhookUrl: 'https://karwan.test/webhooks/1',
      verifyToken: 'verify-me',
    });
    const { services } = await renderForm('Instagram', channel);
    await fillField('Access token', 'token');
    await fillField('App secret', 'secret');
    await pressText('Connect');

    fireEvent.press(await screen.findByLabelText('Copy: Verify token'));

    await screen.findByText('Copied');
    expect(services.clipboard.copyText).toHaveBeenCalledWith('verify-me');
  });

  test('fills in the servers of a well-known mail provider', async () => {
    const { server } = await renderForm('E-mail', createChannel({ type: 'email' }));

    await fillField('E-mail address', 'shop@gmail.com');
    await act(async () => fireEvent(screen.getByLabelText('E-mail address'), 'blur'));
    await fillField('Password or app password', 'secret');
    await screen.findByDisplayValue('imap.gmail.com');
    await pressText('Connect');

    await screen.findByText('Channel connected');
    expect(server.getRequests('POST /channels')[0].body.credentials).toMatchObject({
      imapHost: 'imap.gmail.com',
      imapPort: 993,
      smtpHost: 'smtp.gmail.com',
      smtpPort: 587,
    });
  });
});

describe('linking WhatsApp', () => {
  test('shows the QR code and the warning until the phone has scanned it', async () => {
    const { setPairing } = await renderPairing(() => ({ state: 'waiting', qrCode: 'first' }));
    await screen.findByRole('img', { name: 'QR code' });
    expect(screen.getByText(/WhatsApp may restrict/)).toBeOnTheScreen();

    setPairing({ state: 'paired' });

    await waitFor(() => expect(screen.getByText('Channel connected')).toBeOnTheScreen(), {
      timeout: 20_000,
    });
  });

  test('offers a new code when the first has expired', async () => {
    const pairings = [
      { state: 'failed', errorCode: 'pairing_expired' },
      { state: 'waiting', qrCode: 'second' },
    ];
    await renderPairing(() => pairings.shift());

    await pressText('Get a new code');

    expect(await screen.findByRole('img', { name: 'QR code' })).toBeOnTheScreen();
  });

  test('gives a typed code for a phone number', async () => {
    await renderPairing(({ phone }) => ({ state: 'waiting', pairingCode: phone && 'ABCD-1234' }));
    await pressText('Typed code');

    await fillField('WhatsApp number', '0750 123 4567');
    await pressText('Get the code');

    expect(await screen.findByText('ABCD-1234')).toBeOnTheScreen();
  });
});
