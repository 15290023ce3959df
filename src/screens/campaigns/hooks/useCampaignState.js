import { useChannel } from '../../../hooks/useSharedData';

export function isUnfinished({ state }) {
  return state === 'scheduled' || state === 'sending';
}

/** The CampaignState, or `paused` while the server holds the campaign back for its channel. */
export function useCampaignState(campaign) {
  const channel = useChannel(campaign.channelId);
  return isUnfinished(campaign) && channel && channel.status !== 'connected'
    ? 'paused'
    : campaign.state;
}
