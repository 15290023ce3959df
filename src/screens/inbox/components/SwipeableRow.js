import CheckCheck from 'lucide-react-native/icons/check-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Icon, Text, Touchable } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsRightToLeft } from '../../../hooks/useIsRightToLeft';
import { useServices } from '../../../services/ServicesContext';
import { colors, spacing } from '../../../theme';
import { ConversationRow } from './ConversationRow';

const ACTION_WIDTH = 82;
const SWIPE_ACTIONS = [
  { name: 'assign', icon: UserRoundCheck, background: 'accent', foreground: 'onAccent' },
  { name: 'markRead', icon: CheckCheck, background: 'inboundBubble', foreground: 'textPrimary' },
  { name: 'delete', icon: Trash2, background: 'danger', foreground: 'onAccent' },
];
const OPEN_DISTANCE = ACTION_WIDTH * SWIPE_ACTIONS.length;

// SwipeRow knows only physical sides. It scales its velocity by `rightOpenValue` on both.
const SWIPE_PROPS = {
  leftOpenValue: OPEN_DISTANCE,
  rightOpenValue: -OPEN_DISTANCE,
  stopLeftSwipe: OPEN_DISTANCE,
  stopRightSwipe: -OPEN_DISTANCE,
  swipeToOpenPercent: 25,
  swipeToOpenVelocityContribution: 2,
  directionalDistanceChangeThreshold: 10,
  friction: 12,
  tension: 80,
  restSpeedThreshold: 10,
  restDisplacementThreshold: 1,
  closeOnRowPress: false,
  disableHiddenLayoutCalculation: true,
};
const LEFT_TO_RIGHT_PROPS = { ...SWIPE_PROPS, disableRightSwipe: true, leftOpenValue: 0 };
const RIGHT_TO_LEFT_PROPS = { ...SWIPE_PROPS, disableLeftSwipe: true };

function useSwipeActions(conversation) {
  const { t } = useTranslation('inbox');
  const isOnline = useIsOnline();
  const userId = useCurrentUser().id;
  const hasEffect = {
    assign: conversation.assigneeId !== userId,
    markRead: conversation.unreadCount > 0,
    delete: true,
  };
  return SWIPE_ACTIONS.map((action) => ({
    ...action,
    label: t(`actions.${action.name}`),
    isEnabled: isOnline && hasEffect[action.name],
  }));
}

function ActionButton({ action: { icon, label, background, foreground, isEnabled }, onPress }) {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={!isEnabled}
      style={[styles.action, { backgroundColor: colors[background] }]}
      onPress={onPress}
    >
      <Icon icon={icon} color={foreground} />
      <Text
        variant="micro"
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * An inbox row that a swipe towards the start opens, to show its actions.
 *
 * @param {{conversation: import('../../../api/schema').components['schemas']['Conversation']}} props
 */
export const SwipeableRow = memo(function SwipeableRow({
  conversation,
  showsWait,
  actions,
  onSwipeStart,
  setScrollEnabled,
}) {
  const { haptics } = useServices();
  const swipeProps = useIsRightToLeft() ? RIGHT_TO_LEFT_PROPS : LEFT_TO_RIGHT_PROPS;
  const swipeActions = useSwipeActions(conversation);
  const rowRef = useRef(null);
  // SwipeRow also reports a closing animation as finished when a new swipe interrupts it.
  const isSwipingRef = useRef(false);
  // The buttons mount only while they can be seen, which halves the cost of a row.
  const [isRevealed, setIsRevealed] = useState(false);

  // SwipeRow does not give scrolling back when a live update removes it during a swipe.
  useEffect(
    () => (isRevealed ? () => setScrollEnabled(true) : undefined),
    [isRevealed, setScrollEnabled],
  );

  function handleSwipeStart() {
    isSwipingRef.current = true;
    setIsRevealed(true);
    onSwipeStart(rowRef.current);
  }

  function handleSwipeEnd() {
    isSwipingRef.current = false;
  }

  function runAction(name) {
    rowRef.current.closeRow();
    actions[name](conversation);
  }

  return (
    <SwipeRow
      ref={rowRef}
      {...swipeProps}
      setScrollEnabled={setScrollEnabled}
      swipeGestureBegan={handleSwipeStart}
      onRowOpen={() => haptics.playSelection()}
      swipeGestureEnded={handleSwipeEnd}
      onRowClose={handleSwipeEnd}
      onRowDidClose={() => setIsRevealed(isSwipingRef.current)}
    >
      <View style={styles.actions}>
        {isRevealed &&
          swipeActions.map((action) => (
            <ActionButton
              key={action.name}
              action={action}
              onPress={() => runAction(action.name)}
            />
          ))}
      </View>
      <ConversationRow
        conversation={conversation}
        showsWait={showsWait}
        accessibilityActions={swipeActions
          .filter(({ isEnabled }) => isEnabled)
          .map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName](conversation)}
        onPress={() => (isRevealed ? rowRef.current.closeRow() : actions.open(conversation))}
      />
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
