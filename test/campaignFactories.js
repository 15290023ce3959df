import { createId, TIMESTAMP } from './factories';

export function createCampaign(overrides) {
  return {
    id: createId(),
    orgId: createId(),
    name: 'Newroz sale',
    channelId: createId(),
    channelType: 'telegram',
    state: 'sending',
    audience: {},
    subject: '',
    text: 'Hello {name}, sofas are 20% off.',
    recipientCount: 200,
    sentCount: 0,
    failedCount: 0,
    skippedCount: 0,
    replyCount: 0,
    wonValueMinor: 0,
    currency: 'USD',
    revenue: [],
    scheduledAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
