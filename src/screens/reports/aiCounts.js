import { colors } from '../../theme';

/**
 * The segments of a Bar or a Legend for the replies in `counts`.
 *
 * @param {import('../../api/schema').components['schemas']['AiCounts']} counts
 */
export function getReplySegments({ autoSentCount, approvedCount, discardedCount }, t) {
  return [
    { label: t('reports:ai.sent'), value: autoSentCount, color: colors.ai },
    { label: t('reports:ai.approved'), value: approvedCount, color: colors.accent },
    { label: t('reports:ai.discarded'), value: discardedCount, color: colors.textMuted },
  ];
}
