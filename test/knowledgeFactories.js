import { createId, TIMESTAMP } from './factories';

/** @returns {import('../src/api/schema').components['schemas']['KnowledgeEntry']} */
export function createKnowledgeEntry(overrides) {
  return {
    id: createId(),
    title: 'Delivery',
    questions: ['How much is delivery?'],
    answers: { en: 'Delivery is free.' },
    learnedExampleCount: 0,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
