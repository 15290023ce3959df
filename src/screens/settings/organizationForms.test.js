import { fireEvent, screen } from '@testing-library/react-native';

import { createList, createOrganization } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { FollowUpsScreen } from './FollowUpsScreen';
import { OrganizationScreen } from './OrganizationScreen';
import { WorkingHoursScreen } from './WorkingHoursScreen';

const MONDAY = { weekday: 1, opensAt: '09:00', closesAt: '13:00' };
const TUESDAY = { weekday: 2, opensAt: '10:00', closesAt: '16:00' };

/** Resolves with `saveForm()`, which resolves with the OrganizationPatch that was sent. */
async function renderForm(component, settings) {
  const { server } = await renderScreen(component, {
    role: 'admin',
    routes: {
      'GET /organization': createOrganization(settings),
      'PATCH /organization': ({ body }) => createOrganization(body),
      'GET /countries': createList([
        { code: 'GE', name: 'Georgia', timeZones: ['Asia/Tbilisi'] },
        { code: 'IQ', name: 'Iraq', timeZones: ['Asia/Baghdad'] },
      ]),
    },
  });
  const saveButton = await screen.findByText('Save');
  return async function saveForm() {
    fireEvent.press(saveButton);
    await screen.findByText('Saved');
    return server.getRequests('PATCH /organization')[0].body;
  };
}

test('a shop that was always open can close on Friday', async () => {
  const saveForm = await renderForm(WorkingHoursScreen);

  fireEvent.press(screen.getByLabelText('Always open'));
  fireEvent.press(screen.getByLabelText('Friday'));

  const { workingHours } = await saveForm();
  expect(workingHours.map(({ weekday }) => weekday)).toEqual([0, 1, 2, 3, 4, 6]);
});

test('a second range can end after midnight', async () => {
  const saveForm = await renderForm(WorkingHoursScreen, { workingHours: [MONDAY] });
  fireEvent.press(screen.getByText('Monday'));
  fireEvent.press(screen.getByText('Add hours'));

  fireEvent.press(screen.getAllByLabelText('Closes')[1]);
  fireEvent(screen.getByTestId('date-time-input'), 'change', new Date(2027, 0, 9, 1, 30));
  fireEvent.press(screen.getByText('Done'));

  expect(screen.getByText('Next day')).toBeOnTheScreen();
  expect((await saveForm()).workingHours).toEqual([
    MONDAY,
    { weekday: 1, opensAt: '14:00', closesAt: '01:30' },
  ]);
});

test('copying a day’s hours leaves closed days closed', async () => {
  const saveForm = await renderForm(WorkingHoursScreen, { workingHours: [MONDAY, TUESDAY] });

  fireEvent.press(screen.getByText('Monday'));
  fireEvent.press(screen.getByText('Copy to all open days'));

  expect((await saveForm()).workingHours).toEqual([MONDAY, { ...MONDAY, weekday: 2 }]);
});

test('each language keeps its own away message', async () => {
  const saveForm = await renderForm(WorkingHoursScreen);

  fireEvent.changeText(screen.getByLabelText('Away message'), 'Closed');
  fireEvent.press(screen.getByText('Türkçe'));
  fireEvent.changeText(screen.getByLabelText('Away message'), 'Kapalıyız');

  expect((await saveForm()).awayMessages).toMatchObject({ en: 'Closed', tr: 'Kapalıyız' });
});

test('one follow-up can be turned off and the other on', async () => {
  const saveForm = await renderForm(FollowUpsScreen, { escalationMinutes: 45 });

  fireEvent.press(screen.getByText('Never'));
  fireEvent.press(screen.getByText('12 h'));
  fireEvent.press(screen.getByText('45 min'));
  fireEvent.press(screen.getByText('Never'));

  expect(await saveForm()).toEqual({ escalationMinutes: null, returnToAiHours: 12 });
});

test('choosing a country suggests its time zone', async () => {
  const saveForm = await renderForm(OrganizationScreen);

  fireEvent.press(screen.getByText('Iraq'));
  fireEvent.press(screen.getByText('Georgia'));

  expect(await saveForm()).toMatchObject({ country: 'GE', timeZone: 'Asia/Tbilisi' });
});
