import { Touchable } from '../../../../components';
import { useBubble } from './BubbleContext';

/** A control inside a bubble. It takes the touch, so it repeats the bubble's long press. */
export function BubbleTouchable(touchableProps) {
  return <Touchable onLongPress={useBubble().onLongPress} {...touchableProps} />;
}
