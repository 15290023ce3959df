import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createChannel, createId, createList, createOrganization } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { createFakePush } from '../../../dev/services/fakePush';
import { queueMessage } from '../../redux/outbox';
import { selectCurrentUser } from '../../redux/sessionSlice';
import { SettingsScreen } from './SettingsScreen';

const TELEGRAM_URL = 'https://t.me/zagros_bot?start=karwan-alerts-TOKEN';
const SUMMARY = {
  entryCount: 38,
  recentReplyCount: 589,
  thresholds: [
    { threshold: 65, sentCount: 500 },
    { threshold: 80, sentCount: 412 },
  ],
};

const getSlider = () => screen.getByLabelText('Send automatically from');

async function renderAsAdmin(routes) {
  const context = await renderScreen(SettingsScreen, {
    role: 'admin',
    routes: { 'GET /knowledge/summary': SUMMARY, ...routes },
  });
  await screen.findByText(/412 of your last 589 replies/);
  return context;
}

test.each([
  ['agent', ['Saved replies']],
  ['manager', ['Saved replies', 'Knowledge', 'Campaigns']],
  ['admin', ['Saved replies', 'Knowledge', 'Campaigns', 'Channels', 'Pipeline stages']],
])('the %s role sees only its own links', async (role, expected) => {
  await renderScreen(SettingsScreen, { role });

  const links = ['Saved replies', 'Knowledge', 'Campaigns', 'Channels', 'Pipeline stages'];
  expect(links.filter((title) => screen.queryByText(title))).toEqual(expected);
});

test('dragging the slider says how many recent replies would be sent', async () => {
  const { server } = await renderAsAdmin();

  fireEvent(getSlider(), 'valueChange', 65);

  expect(screen.getByText(/500 of your last 589 replies/)).toBeOnTheScreen();
  expect(server.getRequests('PATCH /organization')).toEqual([]);
});

test('releasing the slider saves the threshold', async () => {
  await renderAsAdmin({ 'PATCH /organization': ({ body }) => createOrganization(body) });

  fireEvent(getSlider(), 'slidingComplete', 65);

  expect(await screen.findByText('65%')).toBeOnTheScreen();
});

test('a threshold that was not saved rolls back', async () => {
  await renderAsAdmin({ 'PATCH /organization': createErrorResponse(500, 'internal') });

  fireEvent(getSlider(), 'valueChange', 65);
  fireEvent(getSlider(), 'slidingComplete', 65);

  expect(await screen.findByText('The server had a problem. Try again.')).toBeOnTheScreen();
  expect(await screen.findByText('80%')).toBeOnTheScreen();
});

test('a failing channel is counted beside Channels as it happens', async () => {
  const { emit } = await renderAsAdmin();

  await emit({ type: 'channel.status', channel: createChannel({ status: 'error' }) });

  expect(await screen.findByText('1 error')).toBeOnTheScreen();
});

test('the switch turns notifications off', async () => {
  const { server } = await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('switch', { name: 'Notifications' }));

  await waitFor(() =>
    expect(server.getRequests('PATCH /me')[0].body).toEqual({ pushEnabled: false }),
  );
});

test('a denied permission shows a hint that opens the system settings', async () => {
  const push = { ...createFakePush(), getPermission: async () => 'denied' };
  const { services } = await renderScreen(SettingsScreen, { services: { push } });

  fireEvent.press(await screen.findByText('Open phone settings'));

  expect(services.linking.openSettings).toHaveBeenCalled();
});

test('a test notification is requested from the server', async () => {
  await renderScreen(SettingsScreen, { routes: { 'POST /notifications/test': undefined } });

  fireEvent.press(await screen.findByText('Send a test notification'));

  expect(await screen.findByText('Test notification sent')).toBeOnTheScreen();
});

test('Telegram alerts turn on once the start link has been used', async () => {
  const { services, emit, user } = await renderScreen(SettingsScreen, {
    routes: {
      'GET /channels': createList([createChannel()]),
      'POST /me/telegram-link': { url: TELEGRAM_URL },
    },
  });
  fireEvent.press(await screen.findByText('Telegram alerts'));
  fireEvent.press(screen.getByText('Open Telegram'));
  await waitFor(() => expect(services.linking.openUrl).toHaveBeenCalledWith(TELEGRAM_URL));

  await emit({ type: 'user.updated', user: { ...user, telegramLinked: true } });

  expect(await screen.findByText('On')).toBeOnTheScreen();
  expect(screen.queryByText('Stop alerts')).toBeNull();
});

test('signing out warns of unsent messages first', async () => {
  const { store } = await renderScreen(SettingsScreen, { isOnline: false });
  await act(async () =>
    store.dispatch(queueMessage({ conversationId: createId(), text: 'On my way' })),
  );

  fireEvent.press(screen.getByText('Sign out'));
  const sheet = within(screen.getByLabelText('Sign out?'));
  expect(sheet.getByText('1 message hasn’t been sent yet and will be lost.')).toBeOnTheScreen();
  fireEvent.press(sheet.getByText('Sign out'));

  await waitFor(() => expect(selectCurrentUser(store.getState())).toBeNull());
});
