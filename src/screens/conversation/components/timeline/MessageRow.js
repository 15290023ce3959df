import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, IconButton, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { getErrorMessage } from '../../../../i18n/errorMessage';
import { replyStarted } from '../../../../redux/composerSlice';
import { useServices } from '../../../../services/ServicesContext';
import { colors, radius, spacing } from '../../../../theme';
import { useRetry } from '../../hooks/useRetry';
import { allowsAction, isInbound, toQuote } from '../../messageRules';
import { useThread } from '../../ThreadContext';
import { Bubble } from '../bubble/Bubble';
import { SwipeToReply } from './SwipeToReply';

function Reactions({ reactions }) {
  const { formatNumber } = useFormat();
  const labels = Object.entries(reactions).map(([emoji, { length: count }]) =>
    count > 1 ? `${emoji} ${formatNumber(count)}` : emoji,
  );
  return (
    labels.length > 0 && (
      <View testID="reactions" style={styles.reactions}>
        <Text size={14}>{labels.join(' ')}</Text>
      </View>
    )
  );
}

function RetryButton({ message }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={RotateCw}
      color="danger"
      label={t('actions.retry')}
      onPress={useRetry(message)}
    />
  );
}

function FailureReason({ code }) {
  const { t } = useTranslation('conversation');
  const { hasTemplates, openOverlay } = useThread();
  return (
    <>
      <Text variant="caption" color="danger" align="end" style={styles.reason}>
        {getErrorMessage({ code })}
      </Text>
      {code === 'window_closed' && hasTemplates && (
        <Button
          label={t('templates.choose')}
          variant="tonal"
          compact
          onPress={() => openOverlay('templates')}
        />
      )}
    </>
  );
}

/** @param {{message: import('../../../../api/schema').components['schemas']['Message']}} props */
export function MessageRow({ message, onQuotePress }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { conversationId, openOverlay } = useThread();

  function openActions() {
    haptics.playImpact();
    openOverlay('messageActions', { message });
  }

  function startReply() {
    haptics.playSelection();
    dispatch(replyStarted({ conversationId, replyTo: toQuote(message) }));
  }

  const isAtEnd = !isInbound(message);
  return (
    <SwipeToReply enabled={allowsAction(message, 'reply')} onReply={startReply}>
      <View testID="message" style={[styles.row, isAtEnd && styles.rowAtEnd]}>
        <View style={[styles.line, isAtEnd && styles.lineAtEnd]}>
          {allowsAction(message, 'retry') && <RetryButton message={message} />}
          <Bubble message={message} onLongPress={openActions} onQuotePress={onQuotePress} />
        </View>
        <Reactions reactions={message.reactions} />
        {message.status === 'failed' && <FailureReason code={message.failureCode} />}
      </View>
    </SwipeToReply>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.xs },
  rowAtEnd: { alignItems: 'flex-end' },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  lineAtEnd: { justifyContent: 'flex-end' },
  reactions: {
    marginTop: -spacing.sm,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  reason: { maxWidth: '82%', paddingVertical: spacing.xs },
});
