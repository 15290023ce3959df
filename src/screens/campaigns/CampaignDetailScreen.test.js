import { screen } from '@testing-library/react-native';

import { createCampaign } from '../../../test/campaignFactories';
import { createChannel, createList } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { CampaignDetailScreen } from './CampaignDetailScreen';

async function renderDetail(campaign, routes) {
  const context = await renderScreen(CampaignDetailScreen, {
    role: 'manager',
    params: { campaignId: campaign.id },
    routes: { 'GET /campaigns/:id': campaign, ...routes },
  });
  await screen.findByText(campaign.name);
  return context;
}

async function confirmCancellation() {
  await pressButton('Cancel campaign');
  await screen.findByText('Cancel this campaign?');
  await pressButton('Cancel campaign');
}

test('follows the progress of its own campaign', async () => {
  const campaign = createCampaign();
  const { emit } = await renderDetail(campaign);

  await emit(
    {
      type: 'campaign.updated',
      campaign: { ...campaign, sentCount: 90, failedCount: 6, skippedCount: 4 },
    },
    { type: 'campaign.updated', campaign: createCampaign({ sentCount: 1 }) },
  );

  expect(await screen.findByRole('progressbar', { name: '100 of 200' })).toBeOnTheScreen();
});

test('shows the reply rate and the revenue in each currency', async () => {
  const revenue = [
    { currency: 'IQD', valueMinor: 750_000_000 },
    { currency: 'USD', valueMinor: 480_000 },
  ];

  await renderDetail(
    createCampaign({ state: 'completed', sentCount: 200, replyCount: 50, revenue }),
  );

  expect(screen.getByLabelText('Reply rate: 25%')).toBeOnTheScreen();
  expect(await screen.findByText(/750,000.*4,800\.00/)).toBeOnTheScreen();
});

test('says that it is paused while its channel is not connected', async () => {
  const channel = createChannel({ status: 'error' });

  await renderDetail(createCampaign({ channelId: channel.id }), {
    'GET /channels': createList([channel]),
  });

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

test('cancels after a confirmation', async () => {
  const campaign = createCampaign();
  const cancelled = { ...campaign, state: 'cancelled' };
  const { server } = await renderDetail(campaign);
  server.setRoutes({ 'POST /campaigns/:id/cancel': cancelled, 'GET /campaigns/:id': cancelled });

  await confirmCancellation();

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel campaign' })).toBeNull();
});

test('says why a cancellation failed', async () => {
  await renderDetail(createCampaign(), {
    'POST /campaigns/:id/cancel': createErrorResponse(409, 'campaign_finished'),
  });

  await confirmCancellation();

  expect(await screen.findByText('This campaign has already finished.')).toBeOnTheScreen();
});
