import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakePush } from '../../dev/services/fakePush';
import {
  createConversation,
  createId,
  createNotification,
  createSession,
  createUser,
} from '../../test/factories';
import { createFakeAudio } from '../../test/fakeAudio';
import { renderApp } from '../../test/renderApp';
import { stopApp } from '../../test/testStore';
import { pressButton } from '../../test/userActions';
import { selectComposition } from '../redux/composerSlice';
import { signOut } from '../redux/endpoints/auth';
import { selectOpenConversationId } from '../redux/notificationsSlice';
import { localeSelected } from '../redux/preferencesSlice';

const getTabLabels = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
const getRouteNames = (navigation) => navigation.getRootState().routes.map(({ name }) => name);

describe('tabs', () => {
  test('an agent has no Reports tab until a promotion arrives', async () => {
    const { user, emit } = await renderApp({ role: 'agent' });
    expect(getTabLabels()).toEqual(['Inbox', 'Contacts', 'Pipeline', 'Settings']);

    await emit({ type: 'user.updated', user: { ...user, role: 'manager' } });

    expect(getTabLabels()).toEqual(['Inbox', 'Contacts', 'Pipeline', 'Reports', 'Settings']);
  });

  test('the unread count shows on the Inbox tab and on the app icon', async () => {
    const { services } = await renderApp({
      routes: { 'GET /conversations/counts': { unread: 7 } },
    });

    expect(
      await within(screen.getByRole('tab', { name: 'Inbox' })).findByText('7'),
    ).toBeOnTheScreen();
    await waitFor(() => expect(services.push.badgeCount).toBe(7));
  });
});

describe('opening from outside', () => {
  test('the notification that started the app opens its conversation above the inbox', async () => {
    const launchNotification = createNotification();

    const { store, navigation } = await renderApp({
      services: { push: createFakePush({ launchNotification }) },
    });

    expect(getRouteNames(navigation)).toEqual(['Tabs', 'Conversation']);
    expect(selectOpenConversationId(store.getState())).toBe(launchNotification.conversationId);
  });

  test('two taps on notifications of one conversation open it once', async () => {
    const { services, navigation } = await renderApp();
    const notification = createNotification();

    await act(async () => services.push.emitOpen(notification));
    await act(async () => services.push.emitOpen(notification));

    expect(getRouteNames(navigation)).toEqual(['Tabs', 'Conversation']);
  });

  test('a notification of another conversation keeps a running recording', async () => {
    const conversation = createConversation();
    const { services, store } = await renderApp({
      routes: { [`GET /conversations/${conversation.id}`]: conversation },
      services: { audio: createFakeAudio() },
    });
    await act(async () => services.linking.emit(`karwan://conversations/${conversation.id}`));
    await pressButton('Record a voice message');

    await act(async () => services.push.emitOpen(createNotification()));

    expect(selectComposition(store.getState(), conversation.id).attachments).toMatchObject([
      { kind: 'voice' },
    ]);
  });

  test('a deep link opens its conversation', async () => {
    const { services, navigation } = await renderApp();
    const conversationId = createId();

    await act(async () => services.linking.emit(`karwan://conversations/${conversationId}`));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Conversation',
      params: { conversationId },
    });
  });

  test('a malformed deep link opens the inbox', async () => {
    const { services, navigation } = await renderApp();
    await act(async () => services.push.emitOpen(createNotification()));

    await act(async () => services.linking.emit('karwan://conversations/../users'));

    expect(getRouteNames(navigation)).toEqual(['Tabs']);
  });
});

describe('language', () => {
  test('Sorani chosen on an English phone is right to left after a restart', async () => {
    const firstRun = await renderApp();
    await act(async () => firstRun.store.dispatch(localeSelected('ckb')));

    const { services } = await renderApp(await stopApp(firstRun));

    expect(screen.getByRole('tab', { name: 'نامەکان' })).toBeOnTheScreen();
    expect(services.layoutDirection.applyDirection).toHaveBeenLastCalledWith('rtl');
  });

  test('the account takes the chosen language', async () => {
    const { store, server } = await renderApp();

    await act(async () => store.dispatch(localeSelected('tr')));

    await waitFor(() =>
      expect(server.getRequests('PATCH /me')).toMatchObject([{ body: { locale: 'tr' } }]),
    );
  });
});

test('the next user on a phone registers its token again after an offline sign-out', async () => {
  const session = createSession({ user: createUser({ email: 'aram@zagros.example' }) });
  const { store, server, setOnline } = await renderApp({
    routes: { 'POST /auth/request-code': undefined, 'POST /auth/verify': session },
  });
  await setOnline(false);
  await act(() => store.dispatch(signOut()));
  await setOnline(true);

  fireEvent.changeText(screen.getByLabelText('Work e-mail'), session.user.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');

  await waitFor(() =>
    expect(server.getRequests('POST /devices').at(-1).headers.Authorization).toBe(
      `Bearer ${session.accessToken}`,
    ),
  );
});
