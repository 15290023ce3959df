import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A padded surface, which is a button when it has `onPress`. */
export function Card({ style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children, style }) {
  return (
    <Card style={[styles.list, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider({ style }) {
  return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    gap: spacing.sm,
  },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
