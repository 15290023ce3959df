import { useChannel } from '../../../hooks/useSharedData';

/** @param {import('../../../api/schema').components['schemas']['Campaign']} campaign */
export function isUnfinished({ state }) {
  return state === 'scheduled' || state === 'sending';
}

/**
 * The CampaignState, or `paused` while the server holds the campaign back for its channel.
 *
 * @param {import('../../../api/schema').components['schemas']['Campaign']} campaign
 */
export function useCampaignState(campaign) {
  const channel = useChannel(campaign.channelId);
  return isUnfinished(campaign) && channel && channel.status !== 'connected'
    ? 'paused'
    : campaign.state;
}
