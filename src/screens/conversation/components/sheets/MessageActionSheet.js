import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, ListRow, Sheet } from '../../../../components';
import { useNow } from '../../../../hooks/useNow';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useTimelineItems } from '../../hooks/useTimelineItems';
import { allowsAction, isInbound } from '../../messageRules';
import { ThreadContext, useThread } from '../../ThreadContext';
import { getItemKey } from '../../timelineItems';
import { Bubble } from '../bubble/Bubble';
import { ReactionPicker } from './ReactionPicker';

const PREVIEW_LINE_COUNT = 4;

/** @param {{message: import('../../../../api/schema').components['schemas']['Message']}} props */
export function MessageActionSheet({ message: pressedMessage, onClose }) {
  const { t } = useTranslation('conversation');
  const thread = useThread();
  const now = useNow();
  const { items } = useTimelineItems(thread.conversationId);
  // The allowed actions follow the message while the sheet is open, as when it gets sent.
  const message =
    items.find((item) => getItemKey(item) === getItemKey(pressedMessage)) ?? pressedMessage;
  const actions = useMessageActions(message, items, now);

  function renderAction({ type, onPress, ...rowProps }, index) {
    function runAction() {
      onClose();
      onPress();
    }
    return (
      <Fragment key={type}>
        {index > 0 && <Divider />}
        <ListRow
          {...rowProps}
          title={t(`actions.${type}`)}
          iconColor={rowProps.destructive ? 'danger' : 'textPrimary'}
          chevron={false}
          onPress={runAction}
        />
      </Fragment>
    );
  }

  return (
    <Sheet visible onClose={onClose}>
      <View aria-hidden style={[styles.preview, !isInbound(message) && styles.outbound]}>
        <ThreadContext value={thread}>
          <Bubble message={message} maxLines={PREVIEW_LINE_COUNT} />
        </ThreadContext>
      </View>
      {allowsAction(message, 'react', now) && (
        <ReactionPicker message={message} onPicked={onClose} />
      )}
      <View testID="message-actions">{actions.map(renderAction)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    maxHeight: 240,
    flexDirection: 'row',
    alignItems: 'flex-start',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  outbound: { justifyContent: 'flex-end' },
});
