import { CampaignDetailScreen } from './CampaignDetailScreen';
import { CampaignFormScreen } from './CampaignFormScreen';
import { CampaignsScreen } from './CampaignsScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [
  { name: 'Campaigns', component: CampaignsScreen, minimumRole: 'manager' },
  { name: 'CampaignDetail', component: CampaignDetailScreen, minimumRole: 'manager' },
  { name: 'CampaignForm', component: CampaignFormScreen, minimumRole: 'manager' },
];
