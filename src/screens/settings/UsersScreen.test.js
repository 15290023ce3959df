import { fireEvent, screen } from '@testing-library/react-native';

import { createList, createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { InviteUserScreen } from './InviteUserScreen';
import { UsersScreen } from './UsersScreen';

const admin = createUser({ role: 'admin' });
const agent = createUser({ displayName: 'Lana Aziz', email: 'lana@zagros.example' });

async function renderUsers(routes) {
  await renderScreen(UsersScreen, {
    user: admin,
    screens: { InviteUser: InviteUserScreen },
    routes: {
      'GET /users': createList([admin, agent]),
      'PATCH /users/:id': ({ body }) => ({ ...agent, ...body }),
      ...routes,
    },
  });
  await screen.findByText(agent.displayName);
}

function pressTexts(...texts) {
  texts.forEach((text) => fireEvent.press(screen.getAllByText(text).at(-1)));
}

function sendInvitation(email) {
  fireEvent.press(screen.getByLabelText('Invite a teammate'));
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  pressTexts('Send invitation');
}

test('an invited user is listed as invited', async () => {
  await renderUsers({
    'POST /users': ({ body }) => createUser({ ...body, invitationPending: true }),
  });

  sendInvitation('elif@zagros.example');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(screen.getByText('elif@zagros.example')).toBeOnTheScreen();
});

test('an address that has an account is refused', async () => {
  await renderUsers({ 'POST /users': createErrorResponse(409, 'email_taken', { field: 'email' }) });

  sendInvitation(agent.email);

  expect(await screen.findByText('This address already has an account.')).toBeOnTheScreen();
});

test('a changed role shows in the list', async () => {
  await renderUsers();

  pressTexts(agent.displayName, 'Manager');

  await screen.findByText('Saved');
  expect(screen.getByRole('button', { name: agent.email })).toHaveTextContent(/Manager/);
});

test('a deactivated user can be reactivated', async () => {
  await renderUsers({ 'GET /users': createList([admin, { ...agent, active: false }]) });

  pressTexts(agent.displayName, 'Reactivate');

  await screen.findByText('Saved');
  expect(screen.queryByText('Deactivated')).toBeNull();
});

test('deactivation says what happens to the user’s chats first', async () => {
  await renderUsers();
  pressTexts(agent.displayName, 'Deactivate');
  expect(screen.getByText(/their chats will become unassigned/)).toBeOnTheScreen();

  pressTexts('Deactivate');

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

test('the last admin is told why they cannot step down', async () => {
  await renderUsers({ 'PATCH /users/:id': createErrorResponse(409, 'last_admin') });

  pressTexts(admin.displayName, 'Manager', 'Change my role');

  expect(await screen.findByText(/needs at least one active admin/)).toBeOnTheScreen();
});
