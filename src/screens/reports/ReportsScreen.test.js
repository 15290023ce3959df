import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { createDefaultStages } from '../../../test/crmFactories';
import { createId, createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { createAiCounts, createReport } from '../../../test/reportFactories';
import { pressButton } from '../../../test/userActions';
import { ReportsScreen } from './ReportsScreen';

const revenueByChannel = [
  { channelType: 'whatsapp_cloud', currency: 'USD', valueMinor: 50_000 },
  { channelType: 'whatsapp_qr', currency: 'USD', valueMinor: 50_000 },
  { channelType: 'email', currency: 'USD', valueMinor: 20_000 },
  { channelType: null, currency: 'IQD', valueMinor: 750_000_000 },
];

const responseFigures = {
  firstResponse: { medianSeconds: 30, previousMedianSeconds: 40, sampleCount: 2 },
  firstResponseTrend: [
    { date: '2025-03-01', medianSeconds: 50 },
    { date: '2025-03-02', medianSeconds: null },
    { date: '2025-03-03', medianSeconds: 10 },
  ],
};

async function renderReport(figures, { routes, ...options } = {}) {
  const context = await renderScreen(ReportsScreen, {
    role: 'manager',
    routes: { 'GET /reports': createReport(figures), ...routes },
    ...options,
  });
  await screen.findByText(/Asia\/Baghdad/);
  return context;
}

function touchTrend(locationX) {
  const chart = screen.getByRole('slider');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX } });
  return chart;
}

test('shows both WhatsApp types as one row', async () => {
  await renderReport({ revenueByChannel });

  expect(screen.getByLabelText(/^WhatsApp, 1,000.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^E-mail, 200.00/)).toBeOnTheScreen();
  expect(screen.getByText('$1,200.00')).toBeOnTheScreen();
});

test('shows one currency at a time', async () => {
  await renderReport({ revenueByChannel });

  await pressButton('USD');
  fireEvent.press(await screen.findByText('IQD'));

  expect(await screen.findByLabelText(/^No channel, 750,000/)).toBeOnTheScreen();
  expect(screen.queryByText('WhatsApp')).toBeNull();
});

test('starts in another currency when the default one has no revenue', async () => {
  await renderReport({ revenueByChannel: revenueByChannel.slice(-1) });

  expect(screen.getByText('IQD 750,000')).toBeOnTheScreen();
});

test.each([
  ['25% faster', responseFigures],
  [
    '50% slower',
    { humanReplyTime: { medianSeconds: 90, previousMedianSeconds: 60, sampleCount: 1 } },
  ],
  ['20% more', { revenueByChannel, previousRevenue: [{ currency: 'USD', valueMinor: 100_000 }] }],
  ['100% less', { previousMessageCount: 4 }],
  [
    'No change',
    {
      aiCounts: createAiCounts({ autoSentCount: 2 }),
      previousAiCounts: createAiCounts({ approvedCount: 2 }),
    },
  ],
])('compares a headline with the period before: %s', async (expected, figures) => {
  await renderReport(figures);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a tap on a bar shows its values', async () => {
  await renderReport({
    messagesByChannel: [{ channelType: 'telegram', inboundCount: 7, outboundCount: 5 }],
  });

  fireEvent.press(screen.getByText('Telegram'));

  expect(screen.getByText('7 received · 5 sent')).toBeOnTheScreen();
});

test('a tap on the trend selects the nearest day with a value', async () => {
  await renderReport(responseFigures);

  expect(touchTrend(140)).toHaveAccessibilityValue({ text: '1 Mar 2025: 50 s' });
});

test('the trend runs from right to left in Arabic, with Arabic digits', async () => {
  await renderReport(responseFigures, { locale: 'ar' });

  expect(touchTrend(290)).toHaveAccessibilityValue({ text: /^١ مارس ٢٠٢٥: ٥٠/ });
});

test('a screen reader gets a summary of the trend and steps through its days', async () => {
  await renderReport(responseFigures);
  const chart = screen.getByLabelText('Daily trend. Lowest 10 s, highest 50 s.');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '1 Mar 2025: 50 s' });
});

test('describes teammates, the funnel, stage movements and ads', async () => {
  const user = createUser({ role: 'manager', displayName: 'Aram' });
  const [, stage] = createDefaultStages();
  const revenue = [{ currency: 'USD', valueMinor: 60_000 }];
  await renderReport(
    {
      revenueByChannel,
      teammates: [{ userId: user.id, medianReplySeconds: 600, replyCount: 3, revenue }],
      funnel: { conversationCount: 8, stages: [{ stage, dealCount: 4 }], wonCount: 2 },
      stageMovements: [{ stage, byAiCount: 2, byUserCount: 1 }],
      ads: [{ ad: { id: createId(), headline: 'Sale', url: '' }, leadCount: 9, revenue }],
    },
    { user },
  );

  [
    'Aram, $600.00, Replies in 10 min, Replies: 3',
    'Qualified, 4, 50% of new conversations',
    'Qualified, 3, 2 by the AI · 1 by people',
    'Sale, $600.00, Leads: 9, 50% of won revenue',
  ].forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

test('an empty period explains each missing chart and compares nothing', async () => {
  await renderReport();

  expect(screen.getByText('Mark a deal as Won and its value shows here.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Compared with/)).toBeNull();
});

test('a preset requests its number of days', async () => {
  const { server } = await renderReport();

  await pressButton('7 days');

  await screen.findByText(/Asia\/Baghdad/);
  const { from, to } = server.getRequests('GET /reports').at(-1).params;
  expect(differenceInCalendarDays(parseISO(to), parseISO(from))).toBe(6);
});

test('leads to the AI conversations of the range, to a campaign and to all campaigns', async () => {
  const campaign = { id: createId(), name: 'Winter', sentCount: 5, replyCount: 1, revenue: [] };
  const { navigations } = await renderReport({ campaigns: [campaign] });

  ['AI replies', 'Winter', 'All campaigns'].forEach((text) =>
    fireEvent.press(screen.getByText(text)),
  );

  expect(navigations).toEqual([
    { name: 'AiConversations', params: { from: '2025-03-01', to: '2025-03-03' } },
    { name: 'CampaignDetail', params: { campaignId: campaign.id } },
    { name: 'Campaigns' },
  ]);
});

test('exports the range on screen and shares the file', async () => {
  const download = {
    url: 'https://karwan.example/file',
    name: 'report.xlsx',
    mime: 'application/zip',
  };
  const { server, services } = await renderReport(
    {},
    { routes: { 'POST /reports/export': download } },
  );

  await pressButton('Export to a spreadsheet');

  await waitFor(() => expect(services.files.shareUrl).toHaveBeenCalledWith(download));
  expect(server.getRequests('POST /reports/export')[0].params).toEqual(
    server.getRequests('GET /reports').at(-1).params,
  );
});

test('a failed report can be retried', async () => {
  const { server } = await renderScreen(ReportsScreen, {
    role: 'manager',
    routes: { 'GET /reports': createErrorResponse(500, 'internal') },
  });
  await screen.findByText('Couldn’t load this');
  server.setRoutes({ 'GET /reports': createReport() });

  await pressButton('Retry');

  expect(await screen.findByText('Median first response')).toBeOnTheScreen();
});
