import { screen } from '@testing-library/react-native';

import { createCampaign } from '../../../test/campaignFactories';
import { createList } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { CampaignsScreen } from './CampaignsScreen';

function renderList(campaigns) {
  return renderScreen(CampaignsScreen, {
    role: 'manager',
    routes: { 'GET /campaigns': createList(campaigns) },
  });
}

test('offers to create the first campaign', async () => {
  const { navigations } = await renderList([]);

  await pressButton('Create a campaign');

  expect(navigations).toEqual([{ name: 'CampaignForm' }]);
});

test('opens a campaign', async () => {
  const campaign = createCampaign();
  const { navigations } = await renderList([campaign]);

  await pressButton(/Newroz sale/);

  expect(navigations).toEqual([{ name: 'CampaignDetail', params: { campaignId: campaign.id } }]);
});

test('replaces the progress with the results when a campaign completes', async () => {
  const campaign = createCampaign({ sentCount: 50 });
  const { emit } = await renderList([campaign]);
  await screen.findByText('50 of 200');

  await emit({
    type: 'campaign.updated',
    campaign: { ...campaign, state: 'completed', sentCount: 200 },
  });

  expect(await screen.findByLabelText('Sent: 200')).toBeOnTheScreen();
});
