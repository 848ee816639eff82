import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../config/theme';
import { usePalette } from '../hooks/usePalette';

export function Card({ style, children, ...viewProps }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.surface, boxShadow: palette.cardShadow },
        style,
      ]}
      {...viewProps}
    >
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: usePalette().divider }]} />;
}

/** A card whose children are separated by dividers. */
export function ListCard({ children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderCurve: 'continuous', overflow: 'hidden' },
  divider: { height: 1 },
});
