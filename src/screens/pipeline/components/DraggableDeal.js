import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '../../../components';
import { colors, radius } from '../../../theme';
import { DealCard } from './DealCard';

const LONG_PRESS_DURATION_MS = 300;
const MIN_DRAG_DISTANCE = 8;

/**
 * A card on the board; `controls` comes from useDealDrag. A long press lifts an open deal. Releasing
 * it unmoved, like the accessibility action, calls `onPickStage(deal)`.
 *
 * @param {{deal: import('../../../api/schema').components['schemas']['Deal']}} props
 */
export function DraggableDeal({ deal, isDragged, controls, onPickStage }) {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const { translation, startDrag, moveDrag, dropDeal, endDrag } = controls;
  const isOpen = deal.outcome === 'open';

  // A teammate's change can unmount the card during its drag, and then the gesture never ends.
  const handleUnmount = useEffectEvent(() => endDrag(deal));
  useEffect(() => () => handleUnmount(), []);

  const gesture = Gesture.Pan()
    .withTestId(`drag-${deal.id}`)
    .enabled(isOpen)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart((event) => {
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(startDrag, deal, event);
    })
    .onUpdate(({ absoluteX, translationX, translationY }) => {
      translation.set({ x: translationX, y: translationY });
      scheduleOnRN(moveDrag, absoluteX);
    })
    .onEnd(({ absoluteX, translationX, translationY }, isReleased) => {
      if (isReleased && Math.hypot(translationX, translationY) < MIN_DRAG_DISTANCE) {
        scheduleOnRN(onPickStage, deal);
      } else if (isReleased) {
        scheduleOnRN(dropDeal, deal, absoluteX);
      }
      scheduleOnRN(endDrag, deal);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isDragged && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
        <Touchable
          testID="deal-card"
          accessibilityActions={isOpen ? [{ name: 'move', label: t('moveToStage') }] : []}
          onAccessibilityAction={() => onPickStage(deal)}
          onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
          // A press long enough to lift the card must not also open it.
          delayLongPress={LONG_PRESS_DURATION_MS}
          onLongPress={isOpen ? () => {} : undefined}
        >
          <DealCard deal={deal} style={isDragged && styles.hidden} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.sheetBorder,
    borderRadius: radius.card,
  },
  hidden: { opacity: 0 },
});
