import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetLayersContext = createContext(null);

/**
 * Draws each Portal above `children`. Sheets use it in place of Modal, because iOS cannot present
 * a modal or a system picker while another modal closes, and a modal would cover the toasts.
 */
export function PortalHost({ children }) {
  const [layers, setLayers] = useState({});
  const entries = Object.entries(layers);
  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} aria-hidden={entries.length > 0} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, layer], index) => (
        <View key={id} aria-hidden={index < entries.length - 1} style={StyleSheet.absoluteFill}>
          {layer}
        </View>
      ))}
    </SetLayersContext>
  );
}

/** Its children keep the app's contexts and the navigation, but none that a screen provides. */
export function Portal({ children }) {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    const layer = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    setLayers((layers) => ({ ...layers, [id]: layer }));
  }, [children, id, navigation, route, setLayers]);

  useLayoutEffect(() => () => setLayers(({ [id]: removed, ...layers }) => layers), [id, setLayers]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
