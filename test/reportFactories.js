import { createId, TIMESTAMP } from './factories';

const NO_SAMPLES = { medianSeconds: null, previousMedianSeconds: null, sampleCount: 0 };

export function createAiCounts(overrides) {
  return {
    autoSentCount: 0,
    draftedCount: 0,
    approvedCount: 0,
    discardedCount: 0,
    crmUpdateCount: 0,
    ...overrides,
  };
}

export function createAiEvent(overrides) {
  return {
    id: createId(),
    conversationId: createId(),
    kind: 'auto_sent',
    confidence: null,
    text: '',
    userId: null,
    at: TIMESTAMP,
    ...overrides,
  };
}

/** A Report of a period in which nothing happened. */
export function createReport(overrides) {
  return {
    from: '2025-03-01',
    to: '2025-03-03',
    timeZone: 'Asia/Baghdad',
    firstResponse: NO_SAMPLES,
    firstResponseTrend: [],
    aiReplyTime: NO_SAMPLES,
    humanReplyTime: NO_SAMPLES,
    messagesByChannel: [],
    previousMessageCount: 0,
    revenueByChannel: [],
    previousRevenue: [],
    teammates: [],
    stageMovements: [],
    previousStageMoveCount: 0,
    funnel: {
      conversationCount: 0,
      stages: [],
      wonCount: 0,
      previousConversationCount: 0,
      previousWonCount: 0,
    },
    aiCounts: createAiCounts(),
    previousAiCounts: createAiCounts(),
    campaigns: [],
    ads: [],
    ...overrides,
  };
}
