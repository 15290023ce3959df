import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell. A layout event can arrive after the list has shrunk, and the handler of the
 * removed index then throws, so the event goes only to the handler of the latest render.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const handlerRef = useRef(null);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />;
}
