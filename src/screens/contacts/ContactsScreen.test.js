import { screen, waitFor } from '@testing-library/react-native';

import { createContact } from '../../../test/crmFactories';
import { createList } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { fillField, pressButton } from '../../../test/userActions';
import { ContactsScreen } from './ContactsScreen';

const SEARCH_LABEL = 'Search name, company or phone';
const SPREADSHEET = { uri: 'file:///contacts.csv', name: 'contacts.csv', mime: 'text/csv' };
const daniel = createContact();
const ibrahim = createContact({ name: 'İbrahim Işık', phone: '+9647501234567' });

async function renderContacts({ role, routes } = {}) {
  const context = await renderScreen(ContactsScreen, {
    role,
    routes: {
      'GET /contacts': ({ params }) => createList(params.q ? [ibrahim] : [daniel, ibrahim]),
      ...routes,
    },
  });
  context.services.files.pickDocument.mockResolvedValue(SPREADSHEET);
  await screen.findByText(daniel.name);
  return context;
}

const waitUntilHidden = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

test('searches on the server', async () => {
  const { server } = await renderContacts();

  await fillField(SEARCH_LABEL, ' ibra ');

  await waitFor(() => expect(server.getRequests('GET /contacts').at(-1).params.q).toBe('ibra'));
  expect(await screen.findByText(ibrahim.name)).toBeOnTheScreen();
});

test.each(['ibrahim isik', '0750 123', '٠٧٥٠١٢٣'])(
  'finds a stored contact offline by %s',
  async (text) => {
    const { setOnline } = await renderContacts();
    await setOnline(false);

    await fillField(SEARCH_LABEL, text);

    await waitUntilHidden(daniel.name);
    expect(await screen.findByText(ibrahim.name)).toBeOnTheScreen();
  },
);

test('lists a contact that a chat creates', async () => {
  const { server, emit } = await renderContacts();
  const contact = createContact({ name: 'Lana Karim', aiFields: ['name'] });
  server.setRoutes({ 'GET /contacts': createList([contact]) });

  await emit({ type: 'contact.updated', contact });

  expect(await screen.findByRole('button', { name: /Lana Karim/ })).toHaveTextContent(/from chat/);
});

test('removes a contact that an admin erases', async () => {
  const { emit } = await renderContacts();

  await emit({ type: 'contact.removed', removedId: daniel.id });

  expect(screen.queryByText(daniel.name)).toBeNull();
});

test('offers an agent neither import nor export', async () => {
  await renderContacts({ role: 'agent' });

  await pressButton('Add');

  expect(screen.getByText('Scan card')).toBeOnTheScreen();
  expect(screen.queryByText(/Import|Export/)).toBeNull();
});

test('shows the reason for each row that an import skips', async () => {
  const skippedRows = [{ row: 7, code: 'invalid_phone', value: '12' }];
  await renderContacts({
    role: 'manager',
    routes: { 'POST /contacts/import': { importedCount: 41, skippedCount: 1, skippedRows } },
  });

  await pressButton('Add');
  await pressButton(/Import from a file/);

  expect(await screen.findByText('41')).toBeOnTheScreen();
  expect(screen.getByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText('This phone number isn’t valid.')).toBeOnTheScreen();
});

test('says why a file is refused', async () => {
  await renderContacts({
    role: 'manager',
    routes: { 'POST /contacts/import': createErrorResponse(422, 'too_many_rows') },
  });

  await pressButton('Add');
  await pressButton(/Import from a file/);

  expect(await screen.findByTestId('toast')).toHaveTextContent(/too many rows/);
});

test('shares the exported file', async () => {
  const download = { url: 'https://karwan.test/files/1', name: 'contacts.csv', mime: 'text/csv' };
  const { services } = await renderContacts({
    role: 'manager',
    routes: { 'POST /contacts/export': download },
  });

  await pressButton('Add');
  await pressButton('Export all contacts');

  await waitFor(() => expect(services.files.shareUrl).toHaveBeenCalledWith(download));
});
