export const TIMESTAMP = '2027-01-09T09:00:00Z';

let idCount = 0;

export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

const ORGANIZATION_ID = createId();

export function createList(items = [], nextCursor = null) {
  return { items, nextCursor };
}

/** An unsigned JWT: the app reads its claims and never verifies it. */
export function createAccessToken({ lifetimeSeconds = 900 } = {}) {
  const claims = { jti: createId(), exp: Math.floor(Date.now() / 1000) + lifetimeSeconds };
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

export function createSession(overrides) {
  return {
    accessToken: createAccessToken(),
    refreshToken: createId(),
    user: createUser(),
    ...overrides,
  };
}

export function createUser(overrides) {
  return {
    id: createId(),
    orgId: ORGANIZATION_ID,
    email: 'sara@zagros.example',
    displayName: 'Sara Amin',
    role: 'agent',
    locale: 'en',
    pushEnabled: true,
    active: true,
    invitationPending: false,
    telegramLinked: false,
    ...overrides,
  };
}

export function createOrganization(overrides) {
  return {
    id: ORGANIZATION_ID,
    name: 'Zagros Furniture',
    aiThreshold: 80,
    defaultCurrency: 'USD',
    country: 'IQ',
    timeZone: 'Asia/Baghdad',
    workingHours: [],
    awayMessages: {},
    escalationMinutes: null,
    returnToAiHours: null,
    ...overrides,
  };
}

export function createChannel(overrides) {
  return {
    id: createId(),
    orgId: ORGANIZATION_ID,
    type: 'telegram',
    label: 'Order bot',
    accountName: '@zagros_bot',
    status: 'connected',
    autoSend: true,
    lastError: null,
    capabilities: {
      canReact: false,
      canEdit: true,
      canDelete: true,
      canCorrect: false,
      hasTemplates: false,
      canStartConversation: false,
      canRunCampaigns: true,
    },
    ...overrides,
  };
}

export function createConversation(overrides) {
  return {
    id: createId(),
    orgId: ORGANIZATION_ID,
    channelId: createId(),
    channelType: 'telegram',
    contactId: createId(),
    contactName: 'Daniel Morris',
    externalThreadId: '42',
    subject: '',
    assigneeId: null,
    mode: 'ai',
    unreadCount: 0,
    lastMessageAt: TIMESTAMP,
    lastSnippet: 'Do you deliver to Erbil?',
    lastContentType: 'text',
    lastAuthor: 'customer',
    lastUserId: null,
    pendingDraftId: null,
    deleted: false,
    sourceCampaignId: null,
    waitingSince: null,
    needsReplySince: null,
    remindAt: null,
    replyWindowEndsAt: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createNotification(overrides) {
  return {
    id: createId(),
    kind: 'message',
    conversationId: createId(),
    title: 'Daniel Morris',
    body: 'Do you deliver to Erbil?',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
