import { createId, createOrganization, TIMESTAMP } from './factories';

const createOwnedIds = () => ({ id: createId(), orgId: createOrganization().id });

export function createContact(overrides) {
  const name = overrides?.name ?? 'Daniel Morris';
  return {
    ...createOwnedIds(),
    name,
    displayName: name,
    company: '',
    phone: '',
    email: '',
    title: '',
    handles: {},
    otherValues: [],
    source: 'manual',
    aiFields: [],
    optedOut: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createDefaultStages() {
  return ['new', 'qualified', 'proposal', 'negotiation'].map((defaultKey, order) => ({
    ...createOwnedIds(),
    name: defaultKey,
    defaultKey,
    order,
  }));
}

export function createDeal(overrides) {
  return {
    ...createOwnedIds(),
    contactId: createId(),
    contactName: 'Daniel Morris',
    conversationId: null,
    title: '40 dining chairs',
    valueMinor: 480_000,
    currency: 'USD',
    stageId: createId(),
    outcome: 'open',
    sourceChannelType: null,
    fromChatChangeId: null,
    suggestedStageId: null,
    creditedUserId: null,
    closedAt: null,
    stageChangedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
