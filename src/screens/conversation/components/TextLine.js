import { useLocale } from '@react-navigation/native';

import { Text } from '../../../components';
import { detectDirection, DIRECTION_MARKS } from '../../../format';
import { useFormat } from '../../../hooks/useFormat';

/** A Text of the non-empty `parts`, which keep the layout's order whatever their own direction. */
export function TextLine({ parts, ...textProps }) {
  const { direction } = useLocale();
  const { joinParts } = useFormat();
  const isolatePart = (part) =>
    detectDirection(part) === direction ? part : `${DIRECTION_MARKS[direction]}\u2068${part}\u2069`;
  return (
    <Text direction={direction} {...textProps}>
      {joinParts(parts.filter(Boolean).map(isolatePart))}
    </Text>
  );
}
