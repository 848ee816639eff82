import { StyleSheet, View } from 'react-native';

/** A thin bar that is divided evenly among the colors of `lines`. */
export function LineStripe({ lines }) {
  return (
    <View style={styles.stripe}>
      {lines.map((line) => (
        <View key={line.id} style={[styles.segment, { backgroundColor: line.colorHex }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stripe: { flexDirection: 'row', height: 5 },
  segment: { flex: 1 },
});
