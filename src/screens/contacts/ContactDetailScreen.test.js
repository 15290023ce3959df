import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createContact } from '../../../test/crmFactories';
import { createChannel, createConversation, createList } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { fillField, pressButton } from '../../../test/userActions';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactFormScreen } from './ContactFormScreen';

const contact = createContact({
  company: 'Citadel Hotel',
  phone: '+9647500000142',
  email: 'daniel?cc=x@citadel.example',
  aiFields: ['company'],
});

async function renderContact({ role, routes } = {}) {
  const context = await renderScreen(ContactDetailScreen, {
    role,
    params: { contactId: contact.id },
    screens: { ContactForm: ContactFormScreen },
    routes: {
      'GET /contacts/:id': contact,
      'PATCH /contacts/:id': ({ body }) => ({ ...contact, ...body }),
      'GET /contacts/:id/duplicates': createList(),
      'GET /deals': createList(),
      ...routes,
    },
  });
  await screen.findByText('+964 750 000 0142');
  return context;
}

const createStartableChannel = (type) =>
  createChannel({ type, capabilities: { canStartConversation: true } });

test('Undo clears a field that was filled from chat', async () => {
  const { server } = await renderContact({
    routes: { 'POST /contacts/:id/undo': { ...contact, company: '', aiFields: [] } },
  });

  await pressButton('Undo: Company');

  await screen.findByText('Change undone');
  expect(server.getRequests('POST /contacts/:id/undo')[0].body).toEqual({ field: 'company' });
  expect(screen.queryByText(/Citadel Hotel|from chat/)).toBeNull();
});

test('an edit sends only the changed fields and shows on return', async () => {
  const { server } = await renderContact();

  await pressButton('Edit');
  await fillField('Title', ' Buyer ');
  await pressButton('Save');

  expect(await screen.findByText('Buyer')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /contacts/:id')[0].body).toEqual({ title: 'Buyer' });
});

test('a refused phone number stays in the form with its error', async () => {
  await renderContact({
    routes: { 'PATCH /contacts/:id': createErrorResponse(400, 'invalid_phone') },
  });

  await pressButton('Edit');
  await fillField('Phone', '123');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('This phone number isn’t valid.');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('123');
});

test('ignores an event that is older than the shown contact', async () => {
  const { emit } = await renderContact();

  await emit({
    type: 'contact.updated',
    contact: { ...contact, company: 'Outdated', updatedAt: '2026-01-01T00:00:00Z' },
  });

  expect(screen.getByText('Citadel Hotel')).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:+9647500000142'],
  ['E-mail', 'mailto:daniel%3Fcc%3Dx@citadel.example'],
])('%s opens %s', async (label, expectedUrl) => {
  const { services } = await renderContact();

  await pressButton(label);

  expect(services.linking.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('Chat opens the latest conversation', async () => {
  const conversation = createConversation();
  const { navigations } = await renderContact({
    routes: { 'GET /conversations': createList([conversation, createConversation()]) },
  });

  await pressButton('Chat');

  expect(navigations).toEqual([
    { name: 'Conversation', params: { conversationId: conversation.id } },
  ]);
});

test('Chat starts a WhatsApp conversation when there is none', async () => {
  const channel = createStartableChannel('whatsapp_qr');
  const { server, navigations } = await renderContact({
    routes: {
      'GET /channels': createList([createChannel(), channel]),
      'POST /conversations': createConversation(),
    },
  });

  await pressButton('Chat');
  await pressButton('Start conversation');

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Conversation' }]));
  expect(server.getRequests('POST /conversations')[0].body).toEqual({
    contactId: contact.id,
    channelId: channel.id,
  });
});

test('E-mail starts a thread with a subject in a connected mailbox', async () => {
  const { server } = await renderContact({
    routes: {
      'GET /channels': createList([createStartableChannel('email')]),
      'POST /conversations': createConversation(),
    },
  });

  await pressButton('E-mail');
  await fillField('Subject', 'Our catalogue');
  await pressButton('Start conversation');

  await waitFor(() =>
    expect(server.getRequests('POST /conversations')).toMatchObject([
      { body: { subject: 'Our catalogue' } },
    ]),
  );
});

test('Chat explains what is missing when no channel reaches the contact', async () => {
  await renderContact();

  await pressButton('Chat');

  expect(screen.getByText(/To write first/)).toBeOnTheScreen();
});

test('a merge shows the values kept from the duplicate', async () => {
  const duplicate = createContact({ name: 'Dan M.' });
  const { server } = await renderContact({
    routes: {
      'GET /contacts/:id/duplicates': createList([duplicate]),
      'POST /contacts/:id/merge': {
        ...contact,
        otherValues: [{ field: 'email', value: 'dan@home.example' }],
      },
    },
  });

  await pressButton('Merge');
  await pressButton('Merge contacts');

  expect(await screen.findByText('dan@home.example')).toBeOnTheScreen();
  expect(server.getRequests('POST /contacts/:id/merge')[0].body.duplicateId).toBe(duplicate.id);
});

test('opts the contact out of campaigns', async () => {
  const { server } = await renderContact();

  fireEvent.press(screen.getByRole('switch', { name: 'No campaigns' }));

  expect(await screen.findByRole('switch', { checked: true, disabled: false })).toBeOnTheScreen();
  expect(server.getRequests('PATCH /contacts/:id')[0].body).toEqual({ optedOut: true });
});

test('an admin erases the contact after confirming', async () => {
  const { navigation } = await renderContact({
    role: 'admin',
    routes: { 'DELETE /contacts/:id': undefined },
  });

  await pressButton('Erase contact');
  await pressButton('Erase permanently');

  expect(await screen.findByText('Contact erased')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('a manager is not offered erasing', async () => {
  await renderContact({ role: 'manager' });

  expect(screen.queryByText('Erase contact')).toBeNull();
});
