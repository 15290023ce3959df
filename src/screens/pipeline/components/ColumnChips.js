import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip, ChipRow } from '../../../components';

/** A chip for each column. The selected one is scrolled into view. */
export function ColumnChips({ columns, selectedIndex, onSelect }) {
  const { width: windowWidth } = useWindowDimensions();
  const rowRef = useRef(null);
  const layoutsRef = useRef(new Map());
  const selectedKey = columns[selectedIndex].key;

  useEffect(() => {
    const layout = layoutsRef.current.get(selectedKey);
    if (layout) {
      rowRef.current.scrollTo({ x: layout.x + (layout.width - windowWidth) / 2 });
    }
  }, [selectedKey, windowWidth]);

  return (
    <ChipRow ref={rowRef}>
      {columns.map(({ key, name, dealCount }, index) => (
        <Chip
          key={key}
          testID={`column-chip-${index}`}
          label={name}
          count={dealCount}
          selected={key === selectedKey}
          onLayout={({ nativeEvent }) => layoutsRef.current.set(key, nativeEvent.layout)}
          onPress={() => onSelect(index)}
        />
      ))}
    </ChipRow>
  );
}
